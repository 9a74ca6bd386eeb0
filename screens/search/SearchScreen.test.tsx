import { act, screen, waitFor } from '@testing-library/react-native';
import { aPerfume } from '../../test/app/perfumes';
import { fill, pressControl, renderApp, setConnected, storedText } from '../../test/app/renderApp';
import { heldAnswer, lostConnection, pageOf } from '../../test/app/scriptedApi';

const finding = name => pageOf([aPerfume({ name })]);

async function openSearch(results = finding('Everything')) {
  const { api } = await renderApp({ responses: { 'GET /perfumes': results } });
  await pressControl('Search', 'tab');
  return api;
}

const expectAsked = (api, query) =>
  waitFor(() =>
    expect(api.requestsTo('GET /perfumes').at(-1).query).toEqual({ ...query, page: '1' }),
  );

async function choose(facet, ...options) {
  await pressControl(facet);
  for (const option of options) {
    await pressControl(option, 'checkbox');
  }
  await pressControl('Done');
}

test('a slow earlier answer never replaces a later one', async () => {
  const slow = heldAnswer();
  const api = await openSearch(({ query }) =>
    query.q === 'ro' ? slow() : finding(`For ${query.q}`),
  );

  await fill('Search perfumes', 'ro');
  await expectAsked(api, { q: 'ro' });
  await fill('Search perfumes', 'rose');
  await screen.findByText('For rose');
  await act(async () => slow.release(finding('Late')));
  await waitFor(async () => expect(await storedText()).toContain('Late'));

  expect(screen.getByText('For rose')).toBeVisible();
  expect(screen.queryByText('Late')).toBeNull();
});

test('typed text is sent as text', async () => {
  const api = await openSearch();

  await fill('Search perfumes', ' D&G 100% #1, notes=oud ');

  await expectAsked(api, { q: 'D&G 100% #1, notes=oud' });
});

test('moods add up, a gender lean replaces the one before, and a chip removes its value', async () => {
  const api = await openSearch();

  await fill('Search perfumes', 'noir');
  await choose('Mood', 'Calm', 'Cosy');
  await choose('Gender', 'Feminine', 'Shared');
  await pressControl('Include discontinued', 'checkbox');
  await expectAsked(api, {
    q: 'noir',
    moods: 'calm,cosy',
    genderLean: 'shared',
    discontinued: 'true',
  });

  await pressControl('Calm', 'checkbox');
  await pressControl('Shared', 'checkbox');
  await expectAsked(api, { q: 'noir', moods: 'cosy', discontinued: 'true' });
});

test('offline, undoing a filter brings back the saved results', async () => {
  await openSearch();
  await screen.findByText('Everything');
  await setConnected(false);

  await choose('Mood', 'Calm');
  expect(screen.getByText('You’re offline')).toBeVisible();
  expect(screen.queryByText('Everything')).toBeNull();

  await pressControl('Calm', 'checkbox');
  expect(screen.getByText('Everything')).toBeVisible();
});

test('a failed search can be tried again', async () => {
  const api = await openSearch(lostConnection);
  await screen.findByText(/couldn’t reach/);

  api.answer({ 'GET /perfumes': finding('Found') });
  await pressControl('Try again');

  expect(await screen.findByText('Found')).toBeVisible();
});

test('typing after Clear does not show the results of the cleared text', async () => {
  await openSearch(({ query }) => finding(`For ${query.q}`));
  await fill('Search perfumes', 'rose');
  await screen.findByText('For rose');

  await pressControl('Clear text');
  await fill('Search perfumes', 'o');

  expect(screen.queryByText('For rose')).toBeNull();
});
