import { createContext, useContext, useRef, useState } from 'react';

export type Action = () => unknown;

export const ReportFailure = createContext<(error: unknown) => void>((error) => {
  throw error;
});

/** Runs what a control does. While a promise is open it ignores presses; a failure is shown. */
export function useAction(action: Action | undefined) {
  const reportFailure = useContext(ReportFailure);
  const [isBusy, setBusy] = useState(false);
  // A second tap can land before the state above has rendered.
  const isRunning = useRef(false);

  async function run() {
    if (isRunning.current) return;
    try {
      const result = action?.();
      if (!(result instanceof Promise)) return;
      setBusy((isRunning.current = true));
      await result.finally(() => setBusy((isRunning.current = false)));
    } catch (error) {
      reportFailure(error);
    }
  }

  return { isBusy, run: () => void run() };
}
