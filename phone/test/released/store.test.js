import { restoreFullDrive, unmergeDrive } from '@fueltoll/core';
import AsyncStorage from '@react-native-async-storage/async-storage';
import { act } from '@testing-library/react-native';
import { loadDrive } from '../../src/stores/drives';
import { endDrive } from '../../src/stores/recording';
import { signInAfresh } from '../support/account';
import { press, see } from '../support/actions';
import { openApp } from '../support/app';
import store from './store-1.0.0.json';

test('a device store of release 1.0.0 opens whole', async () => {
  await AsyncStorage.multiSet(Object.entries(store));
  const server = await signInAfresh();
  await openApp('Receipt', { id: 'merged' });
  await see('₱127.88');
  await press('Back');
  await see('Baguio weekend');
  await see('All synced');
  expect([...server.records.keys()]).toEqual(['setting/elecPricePerKwh']);
  await press('Vehicles', 'tab');
  await see('12.5 km/L');

  const parts = unmergeDrive(restoreFullDrive(await loadDrive('merged')));
  expect(parts.map(({ total, points }) => [total, points.length])).toEqual([
    [79.12, 26],
    [52.61, 17],
  ]);
  await act(endDrive);
  expect((await loadDrive('unfinished')).points).toHaveLength(6);
});
