import { useRef, useState } from 'react';
import { showFailure } from '../services/toasts';

/** Runs what a tap asks for, one at a time, and shows the failure if it throws. */
export default function useAction(action) {
  const running = useRef(false);
  const [busy, setBusy] = useState(false);

  async function run(...values) {
    if (running.current) return;
    running.current = true;
    try {
      const result = action(...values);
      if (result?.then) {
        setBusy(true);
        await result;
      }
    } catch (error) {
      showFailure(error);
    } finally {
      running.current = false;
      setBusy(false);
    }
  }

  return [run, busy];
}
