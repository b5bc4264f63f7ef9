import { plazaIdOf, priceCrossing } from '@fueltoll/core';
import { render, screen, waitFor } from '@testing-library/react-native';
import TollLines from '../../src/components/tolls/TollLines';
import { tollMarkers } from '../../src/components/tolls/tollMarkers';
import { loadTolls, refreshTolls } from '../../src/stores/tolls';
import { signInAfresh } from '../support/account';
import { openApp } from '../support/app';

async function crossing(system, entry, exit) {
  const ids = { entryPlazaId: plazaIdOf(system, entry), exitPlazaId: plazaIdOf(system, exit) };
  return priceCrossing(ids, await loadTolls(), '2026-12-01');
}

test('an official toll has its fare date and RFID account, and no notice', async () => {
  render(<TollLines crossings={[await crossing('NLEX-SCTEX', 'Balintawak', 'Tarlac')]} />);
  for (const words of ['Balintawak to Tarlac', 'Official', /^Fare of .*2026/, 'Easytrip']) {
    expect(screen.getByText(words)).toBeOnTheScreen();
  }
  expect(screen.queryByText(/toll statement/)).toBeNull();
});

test('acceptance check 8: a pair with no fare row is estimated, with the toll-statement notice', async () => {
  render(<TollLines crossings={[await crossing('NLEX-SCTEX', 'Sta. Ines', 'Tarlac')]} />);
  expect(screen.getByText('Estimated')).toBeOnTheScreen();
  expect(screen.getByText(/toll statement/)).toBeOnTheScreen();
});

test('an unknown fare is never shown as ₱0', async () => {
  render(<TollLines crossings={[await crossing('CALAX', 'Greenfield', 'Laguna Technopark')]} />);
  expect(screen.getAllByText('fare unknown')).toHaveLength(2);
  expect(screen.queryByText(/₱0/)).toBeNull();
});

test('a round trip marks each plaza once', async () => {
  const trip = [
    await crossing('STAR', 'Tanauan', 'Lipa'),
    await crossing('STAR', 'Lipa', 'Tanauan'),
  ];
  expect(tollMarkers(trip, await loadTolls()).map(({ label }) => label)).toEqual([
    'Tanauan',
    'Lipa',
  ]);
});

test('tables of another version are not taken', async () => {
  const [server, before] = [await signInAfresh(), await loadTolls()];
  server.routes['GET /tolls'] = () => ({ data: { version: before.version + 1 } });
  await refreshTolls();
  expect(await loadTolls()).toBe(before);
});

test('opening the app fetches the server’s tables', async () => {
  const server = await signInAfresh();
  const data = { ...(await loadTolls()), gates: [7] };
  server.routes['GET /tolls'] = () => ({ data });
  await openApp();
  await waitFor(async () => expect((await loadTolls()).gates).toEqual([7]));
});
