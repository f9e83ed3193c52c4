import { useCallback, useMemo, useState } from 'react';

import { listBagsBetween, type GridBag } from '@/domain/bagGrid';

export interface BagSelection {
  /** In the order of selection. */
  selectedIds: ReadonlySet<string>;
  /** By row, then by position. */
  selectedBags: GridBag[];
  /** Selects `bags`, or deselects them when all are selected already. */
  toggleBags: (bags: GridBag[]) => void;
  /** Adds the rectangle from the last selected bag to `bag`. */
  extendSelection: (bag: GridBag) => void;
  replaceSelection: (bags: GridBag[]) => void;
}

function collectIds(bags: GridBag[]): Set<string> {
  return new Set(bags.map((bag) => bag.id));
}

/** The callbacks do not change with the selection, so a tap renders only the cells it affects. */
export function useBagSelection(allBags: GridBag[], initialBags: GridBag[]): BagSelection {
  const [selectedIds, setSelectedIds] = useState(() => collectIds(initialBags));
  const selectedBags = useMemo(
    () => allBags.filter((bag) => selectedIds.has(bag.id)),
    [allBags, selectedIds],
  );

  const toggleBags = useCallback((bags: GridBag[]) => {
    const toggledIds = collectIds(bags);
    setSelectedIds((ids) =>
      bags.every((bag) => ids.has(bag.id))
        ? new Set([...ids].filter((id) => !toggledIds.has(id)))
        : new Set([...ids, ...toggledIds]),
    );
  }, []);

  const extendSelection = useCallback(
    (endBag: GridBag) =>
      setSelectedIds((ids) => {
        const lastId = [...ids].at(-1);
        const startBag = allBags.find((bag) => bag.id === lastId) ?? endBag;
        return new Set([...ids, ...collectIds(listBagsBetween(allBags, startBag, endBag))]);
      }),
    [allBags],
  );

  return {
    selectedIds,
    selectedBags,
    toggleBags,
    extendSelection,
    replaceSelection: (bags) => setSelectedIds(collectIds(bags)),
  };
}
