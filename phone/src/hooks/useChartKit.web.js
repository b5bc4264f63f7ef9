import { useEffect, useState } from 'react';
import { useOnline } from '../stores/connection';

/** The chart library, or null until it has come. It is large, and a shared link never needs it. */
export default function useChartKit() {
  const online = useOnline();
  const [kit, setKit] = useState(null);
  useEffect(() => {
    // A screen's figures stand without their chart, which is tried again on reconnecting.
    import('react-native-chart-kit/v2').then(setKit, () => {});
  }, [online]);
  return kit;
}
