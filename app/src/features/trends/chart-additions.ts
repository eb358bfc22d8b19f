import { createContext, useCallback, useId, useLayoutEffect, useMemo, useState } from 'react';
import type { Condition } from '../../ui/badge';
import { useProvided } from '../../ui/use-provided';

/** Something that happened, shown as a shape on the time axis and named in the read-out. */
export interface ChartMark {
  at: number;
  kind: Condition | 'work';
  label: string;
}

export interface ChartAddition {
  /** Extends a range that ends now to this time, by at most a third of its length. */
  until?: number;
  /** Values, in the point's own unit, that the value axis must include. */
  values?: number[];
  marks?: ChartMark[];
}

type Add = (id: string, addition: ChartAddition) => void;

export const AddToChart = createContext<Add | null>(null);

/** Lets a fill of `chartOverlaySlot` ask its chart for more room, or for marks. */
export function useChartAddition(addition: ChartAddition) {
  const [add, id] = [useProvided(AddToChart), useId()];
  // Compared as text, so that a caller need not keep the same object between renders.
  const text = JSON.stringify(addition);
  useLayoutEffect(() => {
    add(id, JSON.parse(text) as ChartAddition);
    return () => add(id, {});
  }, [add, id, text]);
}

export function useAdditions() {
  const [byId, setById] = useState<Record<string, ChartAddition>>({});
  const add = useCallback<Add>(
    (id, addition) => setById((all) => ({ ...all, [id]: addition })),
    [],
  );
  return useMemo(() => {
    const all = Object.values(byId);
    return {
      add,
      until: Math.max(0, ...all.map(({ until }) => until ?? 0)),
      values: all.flatMap(({ values = [] }) => values),
      marks: all.flatMap(({ marks = [] }) => marks),
    };
  }, [byId, add]);
}
