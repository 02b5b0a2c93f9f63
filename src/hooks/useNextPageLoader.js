import { useEffect, useState } from 'react';

/**
 * Returns the `onEndReached` handler for an infinite query. It waits for a running refetch, because
 * RTK Query ignores `fetchNextPage` during one and a list reports its end only once.
 */
export default function useNextPageLoader({
  fetchNextPage,
  hasNextPage,
  isFetching,
}) {
  const [isNextPageNeeded, setIsNextPageNeeded] = useState(false);

  useEffect(() => {
    if (isNextPageNeeded && !isFetching) {
      setIsNextPageNeeded(false);
      fetchNextPage();
    }
  }, [fetchNextPage, isFetching, isNextPageNeeded]);

  return () => setIsNextPageNeeded(hasNextPage);
}
