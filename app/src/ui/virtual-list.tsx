import { FlashList, type FlashListProps } from '@shopify/flash-list';

/** A long list that mounts only what is in view. */
export const VirtualList = <T,>(props: FlashListProps<T>) => (
  <FlashList
    nestedScrollEnabled
    keyboardShouldPersistTaps="handled"
    maintainVisibleContentPosition={{ disabled: true }}
    {...props}
  />
);
