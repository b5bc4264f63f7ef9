import * as kit from 'react-native-chart-kit/v2';

export default function useChartKit() {
  return kit;
}
