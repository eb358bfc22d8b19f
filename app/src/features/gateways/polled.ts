import type { Endpoint, InputOf } from '@icm/domain/api/endpoint';
import { sensors } from '@icm/domain/sensors/sensor';
import { repeat } from '@icm/domain/time/clock';
import { second } from '@icm/domain/time/durations';
import { useFocusEffect } from '@react-navigation/native';
import { useCallback } from 'react';
import { usePlatform } from '../../session/context';
import { useServerData } from '../../session/server-data';

/** Asks again while the screen is in front, for someone who has just switched a device on. */
export function usePolled<E extends Endpoint>(endpoint: E, input: InputOf<E>) {
  const { clock } = usePlatform();
  const { data, error, refetch } = useServerData(endpoint, input, { follows: [sensors] });
  useFocusEffect(
    useCallback(
      () => repeat(clock, 5 * second, () => void refetch({ cancelRefetch: false })),
      [clock, refetch],
    ),
  );
  return { data, error, refetch };
}
