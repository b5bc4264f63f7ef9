import { useState } from 'react';
import { View } from 'react-native';
import useChartKit from '../hooks/useChartKit';
import { FACE, useColors } from '../theme';

const HEIGHT = 190;

/** The chart-kit chart named by `kind`, in the app's size and colours. Other props are the chart's. */
export default function ChartFrame({ kind, label, ...chart }) {
  const Chart = useChartKit()?.[kind];
  const colors = useColors();
  const [width, setWidth] = useState(0);
  const theme = {
    background: colors.card,
    plotBackground: colors.card,
    grid: colors.hairline,
    axis: colors.hairline,
    text: colors.text,
    mutedText: colors.quiet,
    series: [colors.fuel, colors.toll],
    typography: { fontFamily: FACE.regular, axisLabelSize: 11 },
  };
  return (
    <View
      accessible
      role="img"
      aria-label={label}
      style={{ height: HEIGHT }}
      onLayout={(event) => setWidth(event.nativeEvent.layout.width)}
    >
      <View aria-hidden>
        {Chart && width > 0 && (
          <Chart
            // chart-kit keeps its old axis labels if it renders twice in a frame, so new data gets a new chart.
            key={JSON.stringify(chart.data)}
            width={width}
            height={HEIGHT}
            theme={theme}
            legend={false}
            showHorizontalGridLines
            {...chart}
          />
        )}
      </View>
    </View>
  );
}
