import { useEffect } from 'react';
import { keepInSync } from '../../stores/sync';

export default function SyncWatcher() {
  useEffect(() => keepInSync(), []);
  return null;
}
