import { allows, type Access, type Role } from '@icm/domain/api/access';
import { sites } from '@icm/domain/sites/site';
import { repeat } from '@icm/domain/time/clock';
import { second } from '@icm/domain/time/durations';
import { formatSiteTime, type TimeStyle } from '@icm/domain/time/site-time';
import { displayUnit } from '@icm/domain/units/units';
import { defaultUserSettings, users } from '@icm/domain/users/user';
import { weakMapMemoize } from '@reduxjs/toolkit';
import { useCallback, useEffect, useState, useSyncExternalStore } from 'react';
import { useRecord, useStoreValue } from '../store/hooks';
import { useDevice, useSession } from './context';

export function useDeviceState() {
  const device = useDevice();
  const subscribe = useCallback((listener: () => void) => device.onChange.add(listener), [device]);
  return useSyncExternalStore(subscribe, () => device.state);
}

/** The person using the app, as the site now knows them. */
export function useMe() {
  const { account } = useSession();
  const user = useRecord(users, account.id);
  const role: Role = user?.role ?? account.role ?? 'operator';
  return { ...account, settings: defaultUserSettings, ...user, role };
}

/** Whether this person's role may call an endpoint or open a screen. */
export const useCan = ({ access }: { access: Access }) => allows(access, useMe().role);

export const useSite = () => useRecord(sites, useSession().account.site_id);

export const useTimezone = () => useSite()?.timezone ?? 'UTC';

/** Formats a moment by the site's clock, whatever zone the device is in. */
export function useSiteTime() {
  const timezone = useTimezone();
  return useCallback(
    (at: string | number, style: TimeStyle = 'dayAndTime') => formatSiteTime(at, timezone, style),
    [timezone],
  );
}

const rememberedUnit = weakMapMemoize(displayUnit);

/** Gives the way in which this person sees and types values that are stored in a unit. */
export function useUnits() {
  const { units } = useMe().settings;
  return useCallback((storedUnit: string) => rememberedUnit(storedUnit, units), [units]);
}

/** The server's time, refreshed at an interval and when the device learns that its clock is off. */
export function useNow(everyMs = 10 * second): number {
  const { link, platform } = useSession();
  const offset = useStoreValue(({ status }) => Math.round(status.clockOffset / everyMs) + 0);
  const [now, setNow] = useState(() => link.now());
  useEffect(() => {
    const refresh = () =>
      setNow((shown) => (Math.abs(link.now() - shown) < second / 2 ? shown : link.now()));
    refresh();
    return repeat(platform.clock, everyMs, refresh);
  }, [link, platform, everyMs, offset]);
  return now;
}
