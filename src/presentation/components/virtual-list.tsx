import { FlashList, type FlashListProps, type FlashListRef } from '@shopify/flash-list';
import type { ReactElement, Ref } from 'react';
import { Keyboard } from 'react-native';

/** By default FlashList keeps the first visible row in view, which would hide new top rows. */
const UNANCHORED_SCROLLING = { disabled: true };

interface VirtualListProps<Item> extends FlashListProps<Item> {
  ref: Ref<FlashListRef<Item>>;
}

export function VirtualList<Item>(listProps: VirtualListProps<Item>): ReactElement {
  return (
    <FlashList
      maintainVisibleContentPosition={UNANCHORED_SCROLLING}
      keyboardShouldPersistTaps="handled"
      onScrollBeginDrag={() => Keyboard.dismiss()}
      {...listProps}
    />
  );
}
