import { screen, waitFor } from '@testing-library/react-native';
import { Linking } from 'react-native';
import { anAccount } from '../../test/app/members';
import {
  fill,
  openSettings,
  pressControl,
  renderApp,
  setConnected,
  storedText,
} from '../../test/app/renderApp';
import { heldAnswer, lostConnection, refusal } from '../../test/app/scriptedApi';

const account = anAccount({
  id: 'marker-id',
  email: 'marker@scentiform.test',
  nickname: '<b>Marker</b>',
});
const purgeBy = '2027-01-21T12:00:00';
const erased = { state: 'erased', purgeBy };

async function openDeletion(responses, member = account) {
  const app = await renderApp({
    account: member,
    responses: {
      'GET /me/deletion-preview': { shelved: 24, follows: 1, reviews: 6, comments: 1100, purgeBy },
      'GET /me/export': { account },
      'DELETE /me': erased,
      ...responses,
    },
  });
  await openSettings();
  await pressControl('Delete account');
  const asked = () => app.api.requestsTo('DELETE /me').map(({ body }) => body);
  const answerCheck = answer =>
    app.api.answer({ [`GET /deletions/${asked()[0].receiptKey}`]: answer });
  return { ...app, asked, answerCheck };
}

async function confirm() {
  await fill('Nickname', account.nickname);
  await pressControl('Delete my account');
}

const deleteButton = () => screen.getByRole('button', { name: 'Delete my account' });

test('the screen says what goes now and what goes later, with the member’s counts', async () => {
  const { asked } = await openDeletion();

  expect(await screen.findByText(/24 shelved perfumes and 1 follow\.$/)).toBeVisible();
  expect(screen.getByText('Erased by 21 January 2027')).toBeVisible();
  expect(
    screen.getByText('6 reviews and 1,100 comments. Until then they show “Deleted user”.'),
  ).toBeVisible();

  await pressControl('Erase my posts now too', 'switch');
  expect(screen.getByText('Also 6 reviews and 1,100 comments.')).toBeVisible();
  expect(screen.queryByText(/Deleted user/)).toBeNull();

  await confirm();
  expect(asked()).toEqual([
    { erasePostsNow: true, receiptKey: expect.stringMatching(/^[\da-f]{32}$/) },
  ]);
});

test('retrying a failed account request enables the confirmation', async () => {
  const { api } = await openDeletion({ 'GET /me': lostConnection });
  await screen.findByText(/couldn’t reach/);

  api.answer({ 'GET /me': account });
  await pressControl('Try again');
  await fill('Nickname', account.nickname);

  expect(deleteButton()).toBeEnabled();
});

test('the button needs the nickname and a connection', async () => {
  await openDeletion();
  expect(screen.getByText('Type <b>Marker</b> to confirm')).toBeVisible();

  await fill('Nickname', 'someone else');
  expect(deleteButton()).toBeDisabled();

  await fill('Nickname', '<b>marker</b> ');
  expect(deleteButton()).toBeEnabled();

  await setConnected(false);
  expect(deleteButton()).toBeDisabled();
  expect(screen.getByText('You’re offline. Reconnect to make changes.')).toBeVisible();
});

test('a member without a nickname confirms with their email', async () => {
  await openDeletion({}, { ...account, nickname: null });

  await fill('Email', account.email);
  await pressControl('Delete my account');

  expect(await screen.findByText('Your account is deleted')).toBeVisible();
});

test('after deletion the device holds nothing personal, and the receipt links to its page', async () => {
  const { device, asked } = await openDeletion();
  await pressControl('Download my data first');
  await waitFor(async () => expect(await storedText()).toMatch(/marker/i));
  await waitFor(() => expect(JSON.parse(device.writtenFiles[0].content)).toEqual({ account }));
  Linking.openURL.mockResolvedValue();

  await confirm();
  await pressControl('Check on the deletion');

  const [{ receiptKey }] = asked();
  expect(Linking.openURL).toHaveBeenCalledWith(
    `https://api.scentiform.test/delete-account/receipt/${receiptKey}`,
  );
  expect(device).toMatchObject({ keychain: null, writtenFiles: [] });
  expect(await storedText()).not.toMatch(/marker/i);

  await pressControl('Done');
  expect(await screen.findByRole('tab', { name: 'Home' })).toBeVisible();
  expect(await storedText()).not.toContain(receiptKey);
});

test('a deletion that the server has yet to finish is under way, not failed', async () => {
  const { device } = await openDeletion({ 'DELETE /me': { state: 'pending', purgeBy } });

  await confirm();

  expect(await screen.findByText('Deletion is under way')).toBeVisible();
  expect(device.keychain).toBeNull();
});

test('an app that is killed while it waits finds out at the next launch', async () => {
  const { device, relaunchApp, answerCheck } = await openDeletion({ 'DELETE /me': heldAnswer() });
  await confirm();

  answerCheck(lostConnection);
  await relaunchApp();
  expect(await screen.findByText(/couldn’t reach Scentiform/)).toBeVisible();
  expect(device.keychain).not.toBeNull();

  answerCheck(erased);
  await pressControl('Try again');
  expect(await screen.findByText('Your account is deleted')).toBeVisible();
  expect(device.keychain).toBeNull();
});

test('if the server does not know the key, nothing was deleted, and a retry uses the same key', async () => {
  const { api, asked } = await openDeletion({ 'DELETE /me': lostConnection });
  await confirm();
  expect(await screen.findByText('Nothing was deleted')).toBeVisible();

  api.answer({ 'DELETE /me': erased });
  await pressControl('Try again');

  expect(await screen.findByText('Your account is deleted')).toBeVisible();
  expect(asked()).toEqual([asked()[0], asked()[0]]);
});

test('a retry whose answer is lost too is checked again', async () => {
  const { answerCheck } = await openDeletion({ 'DELETE /me': lostConnection });
  await confirm();
  await screen.findByText('Nothing was deleted');

  answerCheck(erased);
  await pressControl('Try again');

  expect(await screen.findByText('Your account is deleted')).toBeVisible();
});

test('a member whose deletion failed can keep their account', async () => {
  const { relaunchApp } = await openDeletion({ 'DELETE /me': refusal('unavailable') });
  await confirm();

  await pressControl('Keep my account');
  await relaunchApp();
  await openSettings();

  expect(await screen.findByText(account.email)).toBeVisible();
});

test('a member whose sign-in had ended is told that this request deleted nothing', async () => {
  await openDeletion({
    'DELETE /me': refusal('unauthorized'),
    'POST /auth/refresh': refusal('unauthorized'),
  });

  await confirm();

  expect(await screen.findByText(/this request deleted nothing/)).toBeVisible();
});
