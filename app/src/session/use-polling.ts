import { repeat } from '@icm/domain/time/clock';
import { useFocusEffect } from '@react-navigation/native';
import type { RefetchOptions } from '@tanstack/react-query';
import { useCallback } from 'react';
import { usePlatform } from './context';

interface Query {
  refetch: (options: RefetchOptions) => Promise<unknown>;
}

/** Asks again while the screen is in front, for what changes without a word in the change feed. */
export function usePolling({ refetch }: Query, everyMs: number) {
  const { clock } = usePlatform();
  useFocusEffect(
    useCallback(
      () => repeat(clock, everyMs, () => void refetch({ cancelRefetch: false })),
      [clock, everyMs, refetch],
    ),
  );
}
