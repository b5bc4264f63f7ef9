import { fillMissingPrices, rateFor } from '@fueltoll/core';
import Button from '../../components/Button';
import Notice from '../../components/Notice';
import RegionPrompt from '../../components/prices/RegionPrompt';
import useRates from '../../hooks/useRates';
import text from '../../i18n';
import { changeDrive } from '../../stores/receipts';
import { useRecord } from '../../stores/records';

/** Asks for a region, and then offers its price: no price changes a receipt unasked. */
export default function MissingPrice({ drive }) {
  const rates = useRates(useRecord('vehicle', drive.vehicleId));
  const line = drive.energy.find(({ cost }) => cost == null);
  if (!line) return null;
  const rate = rateFor(line, rates);
  if (!rate) return <RegionPrompt rates={rates} />;
  return (
    <Notice tone="caution" title={text.receipt.fuel.priceKnown} message={text.costs.price(rate)}>
      <Button
        title={text.receipt.fuel.usePrice}
        onPress={() => changeDrive(drive, (latest) => fillMissingPrices(latest, rates))}
      />
    </Notice>
  );
}
