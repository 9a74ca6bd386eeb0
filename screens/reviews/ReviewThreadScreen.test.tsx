import { screen, waitFor } from '@testing-library/react-native';
import { anAccount, createProfile } from '../../test/app/members';
import {
  fill,
  advanceTimers,
  pressControl,
  pullToRefresh,
  renderApp,
  setConnected,
  storedText,
} from '../../test/app/renderApp';
import { heldAnswer, lostConnection, pageOf, refusal } from '../../test/app/scriptedApi';

const account = anAccount();
const post = { author: account, status: 'visible', createdAt: account.createdAt };
const review = {
  ...post,
  id: '00000000-0000-4000-8000-000000000001',
  perfumeId: 'brume',
  perfume: { id: 'brume', name: 'Brume', brand: { id: 'essai', name: 'Maison Essai' } },
  rating: 4,
  text: 'Lovely from start to finish.',
  longevity: 3,
  sillage: null,
  commentCount: 0,
};
const iris = anAccount({ nickname: 'iris' });
const commentResponses = {
  [`GET /reviews/${review.id}/comments`]: pageOf([
    { ...post, id: 'first', author: iris, text: 'Agreed.', replies: [] },
  ]),
};
const notFoundResponses = { [`GET /reviews/${review.id}`]: refusal('not_found') };
const SAVE = `PUT /reviews/${review.id}`;

async function openThread() {
  await pressControl('Profile', 'tab');
  await pressControl(/Reviews/, 'tab');
  await pressControl(/Add a comment/);
}

async function renderThread(responses = {}) {
  const app = await renderApp({
    account,
    responses: {
      [`GET /users/${account.id}`]: createProfile(account),
      [`GET /users/${account.id}/reviews`]: pageOf([review]),
      [`GET /reviews/${review.id}`]: review,
      [`GET /reviews/${review.id}/comments`]: pageOf(),
      ...responses,
    },
  });
  await openThread();
  return app;
}

describe('the review editor', () => {
  test('checks the text by the server’s rule before it sends anything', async () => {
    const { api } = await renderThread();
    await pressControl('Edit');
    await fill('Your review', ' 🌹🌹🌹🌹🌹🌹🌹🌹🌹 ');
    await pressControl('Save');
    expect(await screen.findByText('Use 10 to 2000 characters.')).toBeVisible();
    expect(api.requestsTo(SAVE)).toEqual([]);
  });

  test.each([
    [refusal('invalid_fields', { fields: { text: 'Not like this.' } }), 'Not like this.'],
    [
      refusal('daily_limit', { retryAfterSeconds: 7000 }),
      'You’ve reached the daily limit. Try again in 2 hours.',
    ],
    [lostConnection, /couldn’t reach Scentiform/],
  ])('keeps the text and says why a save failed (%#)', async (answer, message) => {
    await renderThread({ [SAVE]: answer });
    await pressControl('Edit');
    await fill('Your review', 'Second thoughts, typed with care.');
    await pressControl('Save');
    expect(await screen.findByText(message)).toBeVisible();
    expect(screen.getByLabelText('Your review')).toHaveDisplayValue(
      'Second thoughts, typed with care.',
    );
  });

  test('starts from the server’s text, can take a mark back, and closes on saving', async () => {
    const { api } = await renderThread({ [SAVE]: review });
    await screen.findByRole('button', { name: 'Edit' });
    api.answer({ [`GET /reviews/${review.id}`]: { ...review, text: 'Edited on another phone.' } });
    await pressControl('Edit');
    await pressControl('Longevity 3 out of 5', 'radio');
    await pressControl('Save');
    expect(await screen.findByRole('heading', { name: 'Comments' })).toBeVisible();
    expect(api.requestsTo(SAVE)[0].body).toEqual({
      rating: 4,
      text: 'Edited on another phone.',
      longevity: null,
      sillage: null,
    });
  });
});

test('a hidden comment has its tag for the author, and is a placeholder for others', async () => {
  const own = { ...post, id: 'own', text: 'Mine', status: 'hidden', replies: [] };
  const others = { ...own, id: 'others', text: '', author: null, replies: [own] };
  await renderThread({ [`GET /reviews/${review.id}/comments`]: pageOf([others]) });
  expect(await screen.findByText('Comment hidden')).toBeVisible();
  expect(screen.getByText('Mine')).toBeVisible();
  expect(screen.getAllByText('Hidden')).toHaveLength(1);
});

test('offline, every write is disabled with a notice, and none is sent on reconnecting', async () => {
  const { api } = await renderThread();
  await fill('Your comment', 'Hello');
  await setConnected(false);
  expect(screen.getByText('You’re offline. Reconnect to make changes.')).toBeVisible();
  for (const name of ['Send', 'Edit', 'Delete']) {
    expect(screen.getByRole('button', { name })).toBeDisabled();
  }
  await setConnected(true);
  expect(api.requestsTo('POST /comments')).toEqual([]);
  expect(screen.getByLabelText('Your comment')).toHaveDisplayValue('Hello');
});

test('a viewed thread is shown from the cache after an offline cold start', async () => {
  const { relaunchApp } = await renderThread(commentResponses);
  await waitFor(async () => expect(await storedText()).toContain('Agreed.'));

  await relaunchApp();
  await setConnected(false);
  await openThread();

  expect(screen.getByText('Agreed.')).toBeVisible();
});

test('a 404 for the review removes the empty comment field', async () => {
  const { api } = await renderThread();

  api.answer(notFoundResponses);
  await pullToRefresh();

  expect(await screen.findByText('Nothing here')).toBeVisible();
  expect(screen.queryByLabelText('Your comment')).toBeNull();
});

describe('after a 404 for the review, with a typed comment', () => {
  beforeEach(async () => {
    const { api } = await renderThread();
    await fill('Your comment', 'Hello');
    api.answer(notFoundResponses);
    await pressControl('Send');
    await screen.findByText('Nothing here');
  });

  test('the text is kept', () => {
    expect(screen.getByLabelText('Your comment')).toHaveDisplayValue('Hello');
  });

  test('Send is disabled', () => {
    expect(screen.getByRole('button', { name: 'Send', busy: false })).toBeDisabled();
  });
});

test('the comment field is read-only while the request is pending', async () => {
  await renderThread({ 'POST /comments': heldAnswer() });
  await fill('Your comment', 'Hello');

  await pressControl('Send');

  expect(screen.getByLabelText('Your comment')).toHaveProp('readOnly', true);
});

describe('sending a comment', () => {
  async function sendComment() {
    const { api } = await renderThread({ 'POST /comments': null });
    await fill('Your comment', 'Agreed.');
    api.answer(commentResponses);
    await pressControl('Send');
    await waitFor(() => expect(screen.getByLabelText('Your comment')).toHaveDisplayValue(''));
    return api;
  }

  test('adds it to the thread', async () => {
    await sendComment();

    expect(await screen.findByText('Agreed.')).toBeVisible();
  });

  test('does not refetch the profile', async () => {
    const api = await sendComment();

    expect(api.requestsTo(`GET /users/${account.id}`)).toHaveLength(1);
  });
});

test('a follow request that fails after its screen unmounts shows an error', async () => {
  const followResponse = heldAnswer();
  await renderThread({
    ...commentResponses,
    [`GET /users/${iris.id}`]: createProfile(iris),
    'POST /follows': followResponse,
  });
  await pressControl(/iris/);
  await pressControl('Follow');
  await pressControl('Back');

  followResponse.release(refusal('unavailable')());
  await advanceTimers(1);

  expect(await screen.findByText(/unavailable right now/)).toBeVisible();
});
