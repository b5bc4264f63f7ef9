import { render, screen } from '@testing-library/react-native';
import Constants from 'expo-constants';
import { Platform } from 'react-native';
import { Path } from 'react-native-svg';
import { BAGUIO, QUEZON_CITY, TARLAC } from '../../../core/test/support/routes';
import RouteMap from '../../src/components/map/RouteMap';
import { LIGHT } from '../../src/theme';
import { startFakeServer } from '../support/fakeServer';

const SCENE = {
  label: 'A drive with a pause',
  lines: [
    { id: 'track', points: [QUEZON_CITY, TARLAC, { lat: 16, lng: 120.57, resumed: true }, BAGUIO] },
  ],
  markers: [{ id: 'end', kind: 'end', ...BAGUIO }],
};

test('with no key and no connection the map is drawn, with land and a gap at the pause', async () => {
  startFakeServer().reachable = false;
  render(<RouteMap {...SCENE} />);
  await screen.findByRole('img', { name: SCENE.label });
  const paths = screen.UNSAFE_getAllByType(Path).map(({ props }) => props);
  expect(paths.some(({ fill }) => fill === LIGHT.mapLand)).toBe(true);
  expect(paths.find(({ stroke }) => stroke === LIGHT.action).d.replace(/[^ML]/g, '')).toBe('MLML');
  expect(screen.UNSAFE_queryByType('MapView')).toBeNull();
});

test('with a key, Google’s map is given the same lines and markers', () => {
  Constants.expoConfig.extra.googleMaps[Platform.OS] = true;
  render(<RouteMap {...SCENE} />);
  expect(screen.UNSAFE_getByType('MapView').props.provider).toBe('google');
  expect(
    screen.UNSAFE_getAllByType('Polyline').map(({ props }) => props.coordinates.length),
  ).toEqual([2, 2]);
  expect(screen.UNSAFE_getByType('Marker').props.title).toBe(BAGUIO.label);
});
