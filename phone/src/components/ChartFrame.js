import { useState } from 'react';
import { View } from 'react-native';
import { FACE, useColors } from '../theme';

const HEIGHT = 190;

/** Gives a chart its size and the app's colours, and stands for it to a screen reader. */
export default function ChartFrame({ label, children: draw }) {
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
        {width > 0 &&
          draw({ width, height: HEIGHT, theme, legend: false, showHorizontalGridLines: true })}
      </View>
    </View>
  );
}
