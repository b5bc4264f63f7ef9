import { useEffect } from 'react';
import useToday from '../../hooks/useToday';
import { refreshRegionPrices, useObservations, usePriceRegion } from '../../stores/prices';

/** Keeps the region's prices on the device fresh, for drives that end with no connection. */
export default function PriceWatcher() {
  const { region } = usePriceRegion();
  const today = useToday();
  useObservations(region);
  useEffect(() => {
    if (region) refreshRegionPrices(region);
  }, [region, today]);
  return null;
}
