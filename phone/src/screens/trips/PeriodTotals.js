import FuelTollBar from '../../components/FuelTollBar';
import TotalPanel from '../../components/TotalPanel';
import text from '../../i18n';
import { pesos } from '../../i18n/format';

export default function PeriodTotals({ spend, workOnly }) {
  const facts = [text.reports.extent(spend), ...(spend.incomplete ? [text.home.atLeast] : [])];
  return (
    <TotalPanel
      label={text.trips.spend(workOnly)}
      amount={pesos(spend.total)}
      detail={facts.join(' · ')}
    >
      <FuelTollBar {...spend} fuelName={text.reports.fuelOrEnergy} tone="onPanelQuiet" />
    </TotalPanel>
  );
}
