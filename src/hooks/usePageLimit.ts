import { useState } from 'react';

const PAGE_SIZE = 50;

export interface PageLimit {
  /** The SQL limit of the list's query. */
  limit: number;
  /** Raises `limit` by one page, unless `loadedCount` shows that the list has ended. */
  loadMore: (loadedCount: number) => void;
}

export function usePageLimit(): PageLimit {
  const [limit, setLimit] = useState(PAGE_SIZE);
  return {
    limit,
    loadMore: (loadedCount) => setLimit(loadedCount < limit ? limit : limit + PAGE_SIZE),
  };
}
