import { Button } from './button';

interface Props {
  label: string;
  query: { hasNextPage: boolean; isFetchingNextPage: boolean; fetchNextPage: () => unknown };
}

/** Ends a paged list, for as long as there is another page. */
export const MoreButton = ({ label, query }: Props) =>
  query.hasNextPage && (
    <Button
      write
      label={label}
      busy={query.isFetchingNextPage}
      onPress={() => query.fetchNextPage()}
    />
  );
