import { screen } from '@testing-library/react-native';
import { anAccount, tokensFor } from '../../test/app/members';
import { aPerfume } from '../../test/app/perfumes';
import {
  fill,
  openSettings,
  pressControl,
  renderApp,
  setConnected,
} from '../../test/app/renderApp';
import { pageOf, refusal } from '../../test/app/scriptedApi';

const account = anAccount();
const tokens = tokensFor(account);
const signInResponses = {
  'POST /auth/code': null,
  'POST /auth/signin': tokens,
  'GET /me': account,
};

async function openSignIn(responses) {
  const app = await renderApp({
    responses: { ...signInResponses, ...responses },
  });
  await openSettings();
  await pressControl('Sign in');
  return app;
}

async function askForCode(email = account.email) {
  await fill('Email', email);
  await pressControl('Send me a code');
}

async function enterCode(code = '123456') {
  await fill('Six-digit code', code);
  await pressControl('Sign in');
}

test('a returning member signs in and is back where they were', async () => {
  const { api, device } = await openSignIn();

  await askForCode(' Amber@Scentiform.test ');
  await enterCode('123 456');

  expect(await screen.findByRole('button', { name: 'Sign out' })).toBeVisible();
  expect(api.requestsTo('POST /auth/signin')[0].body).toEqual({
    email: account.email,
    code: '123456',
  });
  expect(device.keychain).toEqual(tokens);
});

test('a new member chooses a nickname that is neither reserved nor taken', async () => {
  const { api } = await openSignIn({
    'GET /me': { ...account, nickname: null },
    'PUT /me/nickname': refusal('nickname_taken'),
  });
  await askForCode();
  await enterCode();

  await fill('Nickname', 'Deleted user');
  await pressControl('Continue');
  expect(await screen.findByText('This nickname is reserved.')).toBeVisible();

  await fill('Nickname', 'iris');
  await pressControl('Continue');
  expect(await screen.findByText('That nickname is taken. Try another.')).toBeVisible();

  api.answer({ 'PUT /me/nickname': account });
  await fill('Nickname', account.nickname);
  await pressControl('Continue');
  expect(await screen.findByRole('button', { name: 'Sign out' })).toBeVisible();
});

test('a member who quit before choosing a nickname is asked again', async () => {
  await renderApp({ account: { ...account, nickname: null } });

  await pressControl('Profile', 'tab');
  await pressControl('Choose a nickname');

  expect(await screen.findByLabelText('Nickname')).toBeVisible();
});

test('a malformed address is refused without asking the server', async () => {
  const { api } = await openSignIn();

  await askForCode('amber@');

  expect(await screen.findByText('Enter a valid email address.')).toBeVisible();
  expect(api.requestsTo('POST /auth/code')).toEqual([]);
});

test.each([
  ['Too many tries. Try again in 12 minutes.', refusal('rate_limited', { retryAfterSeconds: 700 })],
  ['We can’t send email right now. Try again in a few minutes.', refusal('mail_unavailable')],
  ['Not this address.', refusal('invalid_fields', { fields: { email: 'Not this address.' } })],
])('a refused request for a code keeps the address and says: %s', async (message, answer) => {
  await openSignIn({ 'POST /auth/code': answer });

  await askForCode();

  expect(await screen.findByText(message)).toBeVisible();
  expect(screen.getByLabelText('Email')).toHaveDisplayValue(account.email);
});

test('after a wrong code, a new one can be sent or the address corrected', async () => {
  const { api } = await openSignIn({ 'POST /auth/signin': refusal('wrong_code') });
  await askForCode();

  await enterCode();
  expect(await screen.findByText('That code is wrong or has expired.')).toBeVisible();

  await pressControl('Send a new code');
  expect(await screen.findByText('A new code is on its way.')).toBeVisible();
  expect(api.requestsTo('POST /auth/code')).toHaveLength(2);

  await pressControl('Use another address');
  expect(screen.getByLabelText('Email')).toHaveDisplayValue(account.email);
});

test('offline, no code can be asked for', async () => {
  await openSignIn();

  await setConnected(false);

  expect(screen.getByRole('button', { name: 'Send me a code' })).toBeDisabled();
});

test('a deferred action uses the member’s data when the keychain write fails', async () => {
  const perfume = aPerfume();
  const { device } = await renderApp({
    responses: {
      ...signInResponses,
      'GET /perfumes/trending': pageOf([perfume]),
      [`GET /perfumes/${perfume.id}`]: ({ headers }) => ({
        ...perfume,
        ownReviewId: headers.Authorization ? 'own' : null,
      }),
    },
  });
  device.tokenStore.write = () => Promise.reject(new Error('Locked'));
  await pressControl(/Essai/);
  await pressControl('Write review');

  await askForCode();
  await enterCode();

  expect(await screen.findByRole('heading', { name: 'Edit review' })).toBeVisible();
});
