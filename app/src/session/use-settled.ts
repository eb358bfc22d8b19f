import { useEffect, useState } from 'react';
import { usePlatform } from './context';

const pauseMs = 300;

/** Text as of the last pause in typing, so that the server does not search after every key. */
export function useSettled(typed: string) {
  const { clock } = usePlatform();
  const [settled, setSettled] = useState(typed);
  useEffect(() => clock.after(pauseMs, () => setSettled(typed)), [clock, typed]);
  return settled;
}
