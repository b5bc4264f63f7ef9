import { fireEvent, render, screen } from '@testing-library/react-native';
import App from '../../App';
import { signInAfresh } from '../support/account';
import { openApp } from '../support/app';
import { startFakeServer } from '../support/fakeServer';

test('acceptance check 1: Sources opens before sign-in, with no connection', async () => {
  startFakeServer().reachable = false;
  render(<App />);
  fireEvent.press(await screen.findByText('Sources and independence'));
  expect(
    await screen.findByText(/independent of the government, toll operators and fuel companies/),
  ).toBeVisible();
  expect(screen.getByText('Department of Energy: retail pump prices')).toBeVisible();
});

test('acceptance check 2: a new account is asked to add a vehicle', async () => {
  await signInAfresh();
  await openApp();
  expect(await screen.findByText('Add a vehicle to start')).toBeVisible();
  expect(await screen.findByText('All synced')).toBeVisible();
});
