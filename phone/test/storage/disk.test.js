import AsyncStorage from '@react-native-async-storage/async-storage';

const LONG = '₱🚗'.repeat(700_000);
const BEFORE = { kept: 'old', long: LONG, added: null, dropped: 'old' };
const AFTER = { kept: 'new', long: `x${LONG}`, added: 'new', dropped: null };

const native = { multiSet: AsyncStorage.multiSet, multiRemove: AsyncStorage.multiRemove };

/** The storage of an app that has just been started, over the same AsyncStorage. */
function restart() {
  Object.assign(AsyncStorage, native);
  let storage;
  jest.isolateModules(() => {
    jest.doMock('@react-native-async-storage/async-storage', () => AsyncStorage);
    storage = require('../../src/offline/storage').default;
  });
  return storage;
}

/** Lets this many keys be written or removed, and no more. iOS can stop partway through one call. */
function stopAfter(keys) {
  let left = keys;
  for (const [name, call] of Object.entries(native)) {
    AsyncStorage[name] = async (items) => {
      await call(items.slice(0, Math.max(0, left)));
      if ((left -= items.length) < 0) throw new Error('database or disk is full');
    };
  }
}

const holds = async (storage, values) =>
  JSON.stringify(await storage.getMany(Object.keys(values))) ===
  JSON.stringify(Object.values(values));

beforeEach(() => AsyncStorage.clear());

test('a long value lies in pieces that Android can read back, and leaves none behind', async () => {
  const storage = restart();
  await storage.write({ long: LONG });
  const pieces = (await AsyncStorage.multiGet(await AsyncStorage.getAllKeys())).map(
    ([, text]) => text,
  );
  expect(pieces.every((text) => Buffer.byteLength(text) < 2e6 && text.isWellFormed())).toBe(true);
  expect(await holds(storage, { long: LONG })).toBe(true);
  expect(await storage.keys('')).toEqual(['long']);
  await storage.erase(['long']);
  expect(await AsyncStorage.getAllKeys()).toEqual([]);
});

test('a write that is cut off at any point leaves all of it or none', async () => {
  const outcomes = [];
  for (let finished = false; !finished;) {
    await AsyncStorage.clear();
    const storage = restart();
    await storage.write(BEFORE);
    stopAfter(outcomes.length);
    finished = await storage.write(AFTER).then(
      () => true,
      () => false,
    );
    const restarted = restart();
    outcomes.push(
      ((await holds(restarted, BEFORE)) && 'none') || ((await holds(restarted, AFTER)) && 'all'),
    );
    jest.clearAllMocks();
  }
  expect(outcomes.join(' ')).toMatch(/^(none )+(all ?)+$/);
});

test('a failed write says so, and the next one works', async () => {
  const storage = restart();
  await storage.write({ a: 1, b: 1 });
  stopAfter(2);
  await expect(storage.write({ a: 2, b: 2 })).rejects.toThrow('could not be saved on the device');
  Object.assign(AsyncStorage, native);
  await storage.write({ c: 3 });
  expect(await storage.getMany(['a', 'b', 'c'])).toEqual([1, 1, 3]);
});
