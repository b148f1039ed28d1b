import { FlashList, type FlashListProps, type FlashListRef } from '@shopify/flash-list';
import type { ReactElement, Ref } from 'react';
import { Keyboard } from 'react-native';

/** By default FlashList keeps the first visible row in view, which would hide new top rows. */
const UNANCHORED_SCROLLING = { disabled: true };

/** The default of 2 rows a pass takes many layout passes to fill a screen. */
const FIRST_DRAW = { initialDrawBatchSize: 8 };

interface VirtualListProps<Item> extends FlashListProps<Item> {
  ref: Ref<FlashListRef<Item>>;
}

export function VirtualList<Item>(listProps: VirtualListProps<Item>): ReactElement {
  return (
    <FlashList
      overrideProps={FIRST_DRAW}
      maintainVisibleContentPosition={UNANCHORED_SCROLLING}
      keyboardShouldPersistTaps="handled"
      onScrollBeginDrag={() => Keyboard.dismiss()}
      {...listProps}
    />
  );
}
