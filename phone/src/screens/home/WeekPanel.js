import FuelTollBar from '../../components/FuelTollBar';
import TotalPanel from '../../components/TotalPanel';
import useWeekSpend from '../../hooks/useWeekSpend';
import text from '../../i18n';
import { pesos } from '../../i18n/format';
import DriveButton from '../drive/DriveButton';

function describe(spend) {
  if (spend.count === 0) return text.home.noDrives;
  return [text.reports.extent(spend), spend.incomplete && text.home.atLeast]
    .filter(Boolean)
    .join(' · ');
}

export default function WeekPanel() {
  const { spend, loading, error } = useWeekSpend();
  const unknown = loading ? text.common.loading : error?.message;
  return (
    <TotalPanel
      label={text.home.thisWeek}
      amount={unknown ? '…' : pesos(spend.total)}
      detail={unknown ?? describe(spend)}
    >
      {spend.total > 0 && (
        <FuelTollBar {...spend} fuelName={text.reports.fuelOrEnergy} tone="onPanelQuiet" />
      )}
      <DriveButton />
    </TotalPanel>
  );
}
