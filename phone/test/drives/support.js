import { defineTask } from 'expo-task-manager';

export const CAR = { id: 'car', name: 'Vios', type: 'petrol', kmPerL: 12 };

/** Makes `Date.now()` give `clock.now`, which a test moves. */
export function holdClock() {
  const clock = { now: Date.now() };
  jest.spyOn(Date, 'now').mockImplementation(() => clock.now);
  return clock;
}

/** Hands `[latitude, timestamp]` fixes to the background task, as the system does. */
export function deliver(fixes) {
  const locations = fixes.map(([latitude, timestamp]) => ({
    coords: { latitude, longitude: 121.3, accuracy: 5, speed: null },
    timestamp,
  }));
  return defineTask.mock.lastCall[1]({ data: { locations }, error: null });
}

/** 80 km/h, with a fix every 5 s. */
export async function driveNorth(clock, from, to) {
  for (let step = Math.round(from * 1000); step <= Math.round(to * 1000); step += 1) {
    await deliver([[step / 1000, (clock.now += 5000)]]);
  }
}
