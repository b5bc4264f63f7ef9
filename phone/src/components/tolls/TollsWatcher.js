import { MINUTE_MS } from '@fueltoll/core';
import { useEffect } from 'react';
import useToday from '../../hooks/useToday';
import { useOnline } from '../../stores/connection';
import { refreshTolls, useTolls } from '../../stores/tolls';

const ASK_FOR_LINES_MS = 2 * MINUTE_MS;

/** Keeps the fares and lines on the device fresh, for drives with no connection. */
export default function TollsWatcher() {
  const online = useOnline();
  const today = useToday();
  const hasLines = useTolls().lines.length > 0;
  useEffect(() => {
    if (online) refreshTolls();
  }, [online, today]);
  // A new server has no lines until its road map is built.
  useEffect(() => {
    if (!online || hasLines) return undefined;
    const timer = setInterval(refreshTolls, ASK_FOR_LINES_MS);
    return () => clearInterval(timer);
  }, [online, hasLines]);
  return null;
}
