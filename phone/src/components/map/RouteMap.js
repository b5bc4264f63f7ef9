import Constants from 'expo-constants';
import { Platform } from 'react-native';
import DrawnMap from './DrawnMap';
import GoogleMap from './GoogleMap';

/**
 * A map, described by `label`, that fits all of its
 * - `lines`: `{ id, points: [{ lat, lng, resumed? }], look: 'lit' | 'dim' | 'dashed' }`
 * - `markers`: `{ id, lat, lng, kind: 'start' | 'end' | 'stop' | 'toll' | 'here', label? }`
 *
 * A line is drawn again only when its `points` is a new array. Google's view crashes Android
 * without a key, so the drawn map stands in.
 */
export default function RouteMap(props) {
  const hasKey = Constants.expoConfig.extra.googleMaps[Platform.OS];
  return hasKey ? <GoogleMap {...props} /> : <DrawnMap {...props} />;
}
