import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { Keyboard } from 'react-native';
import { anAccount } from '../../test/app/members';
import {
  advanceTimers,
  fill,
  openSettings,
  pressAndroidBack,
  pressControl,
  renderApp,
  setConnected,
  storedText,
} from '../../test/app/renderApp';
import { lostConnection, refusal } from '../../test/app/scriptedApi';

const account = anAccount();

async function inSettings(options) {
  const app = await renderApp({ account, ...options });
  await openSettings();
  return app;
}

test('a changed nickname is not left behind without a question', async () => {
  await inSettings();
  await fill('Nickname', 'iris');

  await pressControl('Back');
  await pressControl('Keep editing');
  expect(screen.getByLabelText('Nickname')).toHaveDisplayValue('iris');

  await pressControl('Back');
  await pressControl('Discard');
  expect(screen.queryByLabelText('Nickname')).toBeNull();
});

test('refused photo access uploads nothing and says why', async () => {
  const { api, device } = await inSettings();
  device.pickPhoto.mockResolvedValue({ outcome: 'refused' });

  await pressControl('Change photo');

  expect(await screen.findByText(/no access to your photos/)).toBeVisible();
  expect(api.requestsTo('POST /me/avatar')).toEqual([]);
});

test('a failed upload says why', async () => {
  await inSettings({ responses: { 'POST /me/avatar': refusal('invalid_image') } });

  await pressControl('Change photo');

  expect(await screen.findByText('That picture can’t be used. Try another.')).toBeVisible();
});

test('a guest’s choice of language holds after a restart', async () => {
  const { relaunchApp } = await inSettings({ account: undefined });

  await act(async () => fireEvent(screen.getByLabelText('Language'), 'valueChange', 'fr'));
  expect(await screen.findByText('Réglages')).toBeVisible();

  await relaunchApp();
  expect(screen.getByRole('tab', { name: 'Accueil' })).toBeVisible();
});

test.each([
  ['member', 0],
  ['moderator', 1],
])('only a moderator is offered Admin: %s', async (role, count) => {
  await inSettings({ account: { ...account, role } });

  expect(screen.queryAllByRole('button', { name: 'Admin' })).toHaveLength(count);
});

test.each([
  ['answers', null],
  ['cannot be reached', lostConnection],
])('signing out clears the device when the server %s', async (_case, answer) => {
  const { api, device } = await inSettings({ responses: { 'POST /auth/signout': answer } });
  await waitFor(async () => expect(await storedText()).toContain(account.id));

  await pressControl('Sign out');
  await pressControl('Yes, sign out');

  expect(await screen.findByRole('tab', { name: 'Home', selected: true })).toBeVisible();
  expect(api.requestsTo('POST /auth/signout')).toHaveLength(1);
  expect(device.keychain).toBeNull();
  expect(await storedText()).not.toContain(account.id);
});

test('a sign-out persists across a relaunch when the keychain could not be cleared', async () => {
  const { device, relaunchApp } = await inSettings({
    responses: { 'POST /auth/signout': lostConnection },
  });
  jest.spyOn(device.tokenStore, 'clear').mockRejectedValueOnce(new Error('Keystore error'));
  await pressControl('Sign out');
  await pressControl('Yes, sign out');
  await screen.findByRole('tab', { name: 'Home', selected: true });

  await relaunchApp();

  expect(device.keychain).toBeNull();
});

test('Android’s back button asks before discarding a changed nickname', async () => {
  await inSettings();
  await fill('Nickname', 'iris');

  await pressAndroidBack();

  expect(await screen.findByRole('button', { name: 'Keep editing' })).toBeVisible();
});

test('a toast dismisses the keyboard', async () => {
  await inSettings({ responses: { 'POST /me/avatar': lostConnection } });
  const dismissKeyboard = jest.spyOn(Keyboard, 'dismiss');

  await pressControl('Change photo');
  await screen.findByText(/couldn’t reach/);

  expect(dismissKeyboard).toHaveBeenCalled();
});

test.each([
  [true, 1],
  [false, 0],
])('with isConnected %s, the return key sends %i requests', async (isConnected, expectedCount) => {
  const { api } = await inSettings();
  await fill('Nickname', 'iris');
  await setConnected(isConnected);

  fireEvent(screen.getByLabelText('Nickname'), 'submitEditing');
  await advanceTimers(1);

  expect(api.requestsTo('PUT /me/nickname')).toHaveLength(expectedCount);
});
