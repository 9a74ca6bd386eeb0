import { screen } from '@testing-library/react-native';
import { anAccount } from '../../test/app/members';
import { fill, press, renderApp, setConnected } from '../../test/app/renderApp';
import { lostConnection, pageOf, refusal } from '../../test/app/scriptedApi';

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
const SAVE = `PUT /reviews/${review.id}`;

async function inThread(answers = {}) {
  const app = await renderApp({
    account,
    answers: {
      [`GET /users/${account.id}`]: {
        ...account,
        followerCount: 0,
        followingCount: 0,
        reviewCount: 1,
        shelfCounts: { owned: 0, wishlist: 0, tried: 0 },
      },
      [`GET /users/${account.id}/reviews`]: pageOf([review]),
      [`GET /reviews/${review.id}`]: review,
      [`GET /reviews/${review.id}/comments`]: pageOf(),
      ...answers,
    },
  });
  await press('Profile', 'tab');
  await press(/Reviews/, 'tab');
  await press(/Add a comment/);
  return app;
}

describe('the review editor', () => {
  test('checks the text by the server’s rule before it sends anything', async () => {
    const { api } = await inThread();
    await press('Edit');
    await fill('Your review', ' 🌹🌹🌹🌹🌹🌹🌹🌹🌹 ');
    await press('Save');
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
    await inThread({ [SAVE]: answer });
    await press('Edit');
    await fill('Your review', 'Second thoughts, typed with care.');
    await press('Save');
    expect(await screen.findByText(message)).toBeVisible();
    expect(screen.getByLabelText('Your review')).toHaveDisplayValue(
      'Second thoughts, typed with care.',
    );
  });

  test('starts from the server’s text, can take a mark back, and closes on saving', async () => {
    const { api } = await inThread({ [SAVE]: review });
    await screen.findByRole('button', { name: 'Edit' });
    api.answer({ [`GET /reviews/${review.id}`]: { ...review, text: 'Edited on another phone.' } });
    await press('Edit');
    await press('Longevity 3 out of 5', 'radio');
    await press('Save');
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
  await inThread({ [`GET /reviews/${review.id}/comments`]: pageOf([others]) });
  expect(await screen.findByText('Comment hidden')).toBeVisible();
  expect(screen.getByText('Mine')).toBeVisible();
  expect(screen.getAllByText('Hidden')).toHaveLength(1);
});

test('offline, every write is disabled with a notice, and none is sent on reconnecting', async () => {
  const { api } = await inThread();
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
