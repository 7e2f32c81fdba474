import { FlatList, type FlatListProps } from 'react-native';

// FlashList reuses its rows out of order, and Tab and screen readers follow the page's order.
export const VirtualList = <T,>(props: FlatListProps<T>) => (
  <FlatList windowSize={3} maxToRenderPerBatch={20} updateCellsBatchingPeriod={0} {...props} />
);
