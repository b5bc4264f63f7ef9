import ChartFrame from './ChartFrame';

const FIT_TO_VALUES = { min: 'dataMin', max: 'dataMax', nice: true };

/** A line through `{ label, value }` points. A null value leaves a gap. */
export default function TrendChart({ label, points, format }) {
  // Two points can share a label, so their places tell them apart.
  const data = points.map(({ value }, index) => ({ place: String(index), value }));
  return (
    <ChartFrame
      kind="LineChart"
      label={label}
      data={data}
      xKey="place"
      yKey="value"
      showDots
      yDomain={FIT_TO_VALUES}
      labelStrategy="skip"
      labelMinGap={16}
      formatXLabel={(place) => points[place].label}
      formatYLabel={format}
    />
  );
}
