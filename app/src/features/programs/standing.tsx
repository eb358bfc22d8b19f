import { assets, type Asset } from '@icm/domain/assets/asset';
import { describeOutlook, expectedDate, isBehind, outlookOf } from '@icm/domain/programs/next-due';
import type { Program } from '@icm/domain/programs/program';
import { daysBetween } from '@icm/domain/time/site-time';
import { weakMapMemoize } from '@reduxjs/toolkit';
import { useMemo } from 'react';
import { useTimezone } from '../../session/hooks';
import { useLookup, useRecord } from '../../store/hooks';
import { Badge } from '../../ui/badge';
import type { RowContent } from '../../ui/row';
import { overdueBadge } from '../work-orders/order-row';
import { useToday } from '../work-orders/orders';

// Remembered, because finding a site date is slow and a plant has thousands of programs.
const standingOf = weakMapMemoize(
  (program: Program, asset: Asset | undefined, today: string, timezone: string) => {
    const outlook = outlookOf(program, asset?.run_hours ?? null, timezone);
    const expectedOn = expectedDate(program, outlook, today);
    return {
      ...program,
      asset,
      expectedOn,
      daysAhead: expectedOn ? daysBetween(today, expectedOn) : Number.MAX_SAFE_INTEGER,
      isLate: isBehind(program, outlook, today),
      next: () => describeOutlook(program, outlook, today),
    };
  },
);

/** A program with its asset and when it is next due. */
export type Standing = ReturnType<typeof standingOf>;

export const useStanding = (program: Program) =>
  standingOf(program, useRecord(assets, program.asset_id), useToday(), useTimezone());

/** Soonest first. */
export function useStandings(programs: readonly Program[]) {
  const [assetOf, today, timezone] = [useLookup(assets), useToday(), useTimezone()];
  return useMemo(
    () =>
      programs
        .map((program) => standingOf(program, assetOf(program.asset_id), today, timezone))
        .sort((a, b) => a.daysAhead - b.daysAhead),
    [programs, assetOf, today, timezone],
  );
}

export const programRow = ({ title, asset, next, isLate }: Standing): RowContent => ({
  title,
  subtitle: [asset?.name, next()],
  trailing: isLate ? <Badge {...overdueBadge} /> : undefined,
});
