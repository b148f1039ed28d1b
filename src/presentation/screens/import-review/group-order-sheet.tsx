import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { moveGroup } from '@domain/draft/edit-body';
import { getGroupTitle, type Group } from '@domain/recipe/recipe-body';
import { useDraftStore } from '@presentation/app/app-context';
import { AppText } from '@presentation/components/app-text';
import { Button } from '@presentation/components/button';
import { Card } from '@presentation/components/card';
import { Sheet } from '@presentation/components/sheet/sheet';
import { SPACE } from '@presentation/theme/metrics';

import { RowHandle } from './row-handle';
import { SortableList } from './sortable-list';

function GroupRow({ group }: { group: Group }): ReactElement {
  const editBody = useDraftStore((state) => state.editBody);
  const title = getGroupTitle(group);
  return (
    <Card style={styles.row}>
      <AppText weight="bold" style={styles.title}>
        {title}
      </AppText>
      <RowHandle
        label={`Move ${title}`}
        onMove={(offset) => editBody(moveGroup(group.id, offset))}
      />
    </Card>
  );
}

function renderGroup({ item }: { item: Group }): ReactElement {
  return <GroupRow group={item} />;
}

interface GroupOrderSheetProps {
  groups: Group[];
  isVisible: boolean;
  onClose: () => void;
}

/** Groups are dragged here as compact rows, because a group's card can be taller than the screen. */
export function GroupOrderSheet({
  groups,
  isVisible,
  onClose,
}: GroupOrderSheetProps): ReactElement {
  return (
    <Sheet
      isVisible={isVisible}
      onClose={onClose}
      title="Reorder groups"
      subtitle="Hold a handle, then drag it."
      footer={<Button label="Done" onPress={onClose} />}
    >
      <SortableList
        items={groups}
        renderItem={renderGroup}
        moveItem={moveGroup}
        rowGap={SPACE.sm}
      />
    </Sheet>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    paddingVertical: SPACE.xs,
    paddingRight: SPACE.xs,
  },
  title: { flex: 1 },
});
