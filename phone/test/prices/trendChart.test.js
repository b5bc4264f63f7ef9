import { fireEvent, render, screen } from '@testing-library/react-native';
import { Path, Text } from 'react-native-svg';
import TrendChart from '../../src/components/TrendChart';

const chartOf = (...values) => (
  <TrendChart
    label="Trend"
    points={values.map((value) => ({ label: 'Mar 4', value }))}
    format={String}
  />
);

function draw(chart) {
  render(chart);
  fireEvent(screen.getByLabelText('Trend'), 'layout', { nativeEvent: { layout: { width: 320 } } });
}

test('the line breaks at a missing value', () => {
  draw(chartOf(55, 56, null, 58, 57));
  const strokes = screen.UNSAFE_getAllByType(Path).flatMap(({ props }) => props.d.match(/[ML]/g));
  expect(strokes).toEqual(['M', 'L', 'M', 'L']);
});

test('the axis follows new values, also when they render twice in one frame', () => {
  draw(chartOf(70, 100));
  screen.rerender(chartOf(10, 20));
  screen.rerender(chartOf(10, 20));
  const labels = screen.UNSAFE_getAllByType(Text).map(({ props }) => props.children);
  expect(labels).toContain('20');
  expect(labels).not.toContain('100');
});
