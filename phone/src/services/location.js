import * as Location from 'expo-location';
import text from '../i18n';

/** The last two are a browser's, which would otherwise give a position of any age, or wait for ever. */
const ONE_FIX = { accuracy: Location.Accuracy.High, maximumAge: 60_000, timeout: 20_000 };

async function obstacleWith({ status, android, ios }) {
  if (!(await Location.hasServicesEnabledAsync())) return 'off';
  if (status !== 'granted') return 'refused';
  return android?.accuracy === 'coarse' || ios?.accuracy === 'reduced' ? 'coarse' : null;
}

/** What keeps a precise position from the app: off, refused, coarse, or null if nothing does. */
export const locationObstacle = async () =>
  obstacleWith(await Location.getForegroundPermissionsAsync());

/** Asks for permission, and resolves to the obstacle that remains. */
export const askForLocation = async () =>
  obstacleWith(await Location.requestForegroundPermissionsAsync());

/** Where the phone is, as `{ lat, lng }`. An approximate position will do to plan from. */
export async function currentPlace() {
  const obstacle = await askForLocation();
  if (obstacle && obstacle !== 'coarse') throw new Error(text.drive.noPlace[obstacle]);
  const { coords } = await Location.getCurrentPositionAsync(ONE_FIX).catch((cause) => {
    throw new Error(text.drive.noPlace.noFix, { cause });
  });
  return { lat: coords.latitude, lng: coords.longitude };
}
