import { useState, type ComponentProps, type ReactElement } from 'react';
import Sortable from 'react-native-sortables';

import type { BodyEdit } from '@domain/draft/edit-body';
import { useDraftStore, useServices } from '@presentation/app/app-context';

export const DRAG_ACTIVATION_DELAY_MS = 200;

interface SortableListProps<Item> {
  items: Item[];
  /** Must keep its identity between renders, or every row renders again on each keystroke. */
  renderItem: (info: { item: Item }) => ReactElement;
  moveItem: (id: string, offset: number) => BodyEdit;
  scrollRef?: ComponentProps<typeof Sortable.Grid>['scrollableRef'];
  rowGap?: number;
}

function getItemId(item: { id: string }): string {
  return item.id;
}

/** Rows of the draft that are reordered by dragging their `RowHandle`. */
export function SortableList<Item extends { id: string }>({
  items,
  renderItem,
  moveItem,
  scrollRef,
  rowGap = 0,
}: SortableListProps<Item>): ReactElement | null {
  const { haptics } = useServices();
  const editBody = useDraftStore((state) => state.editBody);
  const [isDragging, setIsDragging] = useState(false);
  if (items.length === 0) return null;
  return (
    <Sortable.Grid
      customHandle
      columns={1}
      rowGap={rowGap}
      data={items}
      keyExtractor={getItemId}
      renderItem={renderItem}
      {...(scrollRef && { scrollableRef: scrollRef })}
      // Auto-scroll runs a callback on every frame for as long as it is enabled.
      autoScrollEnabled={isDragging}
      overDrag="vertical"
      activeItemScale={1.02}
      enableActiveItemSnap={false}
      itemEntering={null}
      itemExiting={null}
      dragActivationDelay={DRAG_ACTIVATION_DELAY_MS}
      onDragStart={() => {
        setIsDragging(true);
        haptics.playSelection();
      }}
      onDragEnd={({ key, fromIndex, toIndex }) => {
        setIsDragging(false);
        if (fromIndex === toIndex) return;
        haptics.playSelection();
        void editBody(moveItem(key, toIndex - fromIndex));
      }}
    />
  );
}
