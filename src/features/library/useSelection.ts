import { useCallback, useState } from "react";

import { playHaptic } from "../../ui/haptics";

export interface Selection {
  /** In the order of selection. */
  ids: ReadonlySet<string>;
  toggle: (id: string) => void;
  replace: (ids: readonly string[]) => void;
}

export function useSelection(): Selection {
  const [ids, setIds] = useState<ReadonlySet<string>>(new Set());
  const toggle = useCallback((id: string) => {
    playHaptic("tick");
    setIds((currentIds) => {
      const nextIds = new Set(currentIds);
      if (!nextIds.delete(id)) nextIds.add(id);
      return nextIds;
    });
  }, []);
  const replace = useCallback((nextIds: readonly string[]) => setIds(new Set(nextIds)), []);
  return { ids, toggle, replace };
}
