import { BarChart } from 'react-native-chart-kit/v2';
import ChartFrame from '../../components/ChartFrame';
import text from '../../i18n';
import { shortDay, shortPesos } from '../../i18n/format';

const PARTS = ['fuelCost', 'tollTotal'];

export default function DailySpendChart({ days }) {
  return (
    <ChartFrame label={text.reports.byDay}>
      {(frame) => (
        <BarChart
          {...frame}
          mode="stacked"
          data={days}
          xKey="day"
          yKeys={PARTS}
          formatXLabel={shortDay}
          formatYLabel={shortPesos}
        />
      )}
    </ChartFrame>
  );
}
