import NetInfo from '@react-native-community/netinfo';
import { screen, waitFor } from '@testing-library/react-native';
import { anAccount, tokensFor } from './test/app/members';
import { memoryDevice } from './test/app/memoryDevice';
import {
  openSettings,
  renderApp,
  setAppState,
  setConnected,
  storedText,
} from './test/app/renderApp';
import { lostConnection, refusal } from './test/app/scriptedApi';

const account = anAccount();

test('a first launch clears the tokens that an earlier install left', async () => {
  const device = Object.assign(memoryDevice(), { keychain: tokensFor(account) });

  await renderApp({ device });
  await openSettings();

  expect(device.keychain).toBeNull();
  expect(screen.getByRole('button', { name: 'Sign in' })).toBeVisible();
});

test('a keychain that cannot be read opens the app for a guest', async () => {
  const device = memoryDevice();
  device.tokenStore.read = () => Promise.reject(new Error('Locked'));

  await renderApp({ account, device });
  await openSettings();

  expect(screen.getByRole('button', { name: 'Sign in' })).toBeVisible();
});

test('a member is still signed in after a cold start without the server', async () => {
  const { api, relaunchApp } = await renderApp({ account });
  await openSettings();
  await waitFor(async () => expect(await storedText()).toContain(account.email));

  api.answer({ 'GET /me': lostConnection });
  await relaunchApp();
  await openSettings();

  expect(await screen.findByText(account.email)).toBeVisible();
});

test('a device whose tokens are refused clears itself and returns to Sign in', async () => {
  const { api, device, relaunchApp } = await renderApp({ account });
  await openSettings();
  await waitFor(async () => expect(await storedText()).toContain(account.email));

  api.answer({ 'GET /me': refusal('unauthorized'), 'POST /auth/refresh': refusal('unauthorized') });
  await relaunchApp();

  expect(await screen.findByText('You’ve been signed out on this device.')).toBeVisible();
  expect(device.keychain).toBeNull();
  expect(await storedText()).not.toContain(account.email);
});

test('the offline banner shows without a connection, and not while that is unknown', async () => {
  await renderApp();

  await setConnected(false);
  expect(screen.getByText(/^Offline/)).toBeVisible();

  await setConnected(null);
  expect(screen.queryByText(/^Offline/)).toBeNull();
});

test('returning to the foreground refreshes the connection state', async () => {
  await renderApp();
  await setAppState('background');
  NetInfo.refresh.mockClear();

  await setAppState('active');

  expect(NetInfo.refresh).toHaveBeenCalledTimes(1);
});
