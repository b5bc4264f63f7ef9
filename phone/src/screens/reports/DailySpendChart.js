import ChartFrame from '../../components/ChartFrame';
import text from '../../i18n';
import { shortDay, shortPesos } from '../../i18n/format';

const PARTS = ['fuelCost', 'tollTotal'];

export default function DailySpendChart({ days }) {
  return (
    <ChartFrame
      kind="BarChart"
      label={text.reports.byDay}
      mode="stacked"
      barRadius={2}
      yTickCount={4}
      data={days}
      xKey="day"
      yKeys={PARTS}
      formatXLabel={shortDay}
      formatYLabel={shortPesos}
    />
  );
}
