import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { anAccount } from '../../test/app/members';
import { aPerfume } from '../../test/app/perfumes';
import {
  advanceTimers,
  pressControl,
  pullToRefresh,
  renderApp,
  setAppState,
  setConnected,
} from '../../test/app/renderApp';
import { lostConnection } from '../../test/app/scriptedApi';

const [iris, rose, fig, oud] = ['Iris', 'Rose', 'Fig', 'Oud'].map(name =>
  aPerfume({ name, discontinued: name === 'Rose' }),
);

const picking = (...perfumes) => ({
  'GET /me/recommendations': {
    items: perfumes.map(perfume => ({
      perfume,
      perfumeId: perfume.id,
      reason: `Because ${perfume.name}`,
      shelf: null,
    })),
  },
});

const shownPicks = () =>
  screen.getAllByText(/^Because/).map(reason => reason.props.children.replace('Because ', ''));
const expectPicks = (...names) => waitFor(() => expect(shownPicks()).toEqual(names));
const first = (role, name) => screen.getAllByRole(role, { name })[0];
const pressFirst = (role, name) => act(async () => fireEvent.press(first(role, name)));

/** Shows Iris and Rose. From then on the server would pick Fig and Oud. */
async function openPicks() {
  const { api } = await renderApp({
    account: anAccount({ scentCode: 'WDSQ' }),
    responses: {
      ...picking(iris, rose),
      [`GET /perfumes/${iris.id}`]: iris,
      [`PUT /collection/${iris.id}`]: null,
      [`PUT /me/dismissals/${iris.id}`]: null,
      [`DELETE /me/dismissals/${iris.id}`]: null,
    },
  });
  await pressControl('For you', 'tab');
  await expectPicks('Iris', 'Rose');
  await screen.findByRole('button', { name: 'Refresh', disabled: false });
  api.answer(picking(fig, oud));
  return api;
}

test('a member without a result is asked to take the test', async () => {
  const { api } = await renderApp({ account: anAccount() });

  await pressControl('For you', 'tab');
  await pressControl('Take the taste test');

  expect(await screen.findByText('1 of 16', { includeHiddenElements: true })).toBeOnTheScreen();
  expect(api.requestsTo('GET /me/recommendations')).toEqual([]);
});

test('a discontinued pick carries its badge', async () => {
  await openPicks();

  expect(first('button', /Because Rose/)).toHaveTextContent(/Discontinued/);
  expect(first('button', /Because Iris/)).not.toHaveTextContent(/Discontinued/);
});

test.each([
  ['Refresh is pressed', () => pressControl('Refresh')],
  ['a pull to refresh', pullToRefresh],
  [
    'the tab is reopened',
    () => pressControl('Search', 'tab').then(() => pressControl('For you', 'tab')),
  ],
])('shelving a pick does not change the list until %s', async (_, refreshPicks) => {
  await openPicks();

  await pressFirst('checkbox', 'Wishlist');
  await pressControl(/Because Iris/);
  await pressControl('Back');
  await setConnected(false);
  await setConnected(true);
  await screen.findByRole('button', { name: 'Refresh', disabled: false });

  expect(shownPicks()).toEqual(['Iris', 'Rose']);

  await refreshPicks();
  await expectPicks('Fig', 'Oud');
});

test('shelving a pick checks its Wishlist chip', async () => {
  await openPicks();

  await pressFirst('checkbox', 'Wishlist');
  await advanceTimers(100);

  expect(first('checkbox', 'Wishlist')).toBeChecked();
});

test('"Not for me" replaces that pick alone, and undo puts it back', async () => {
  const api = await openPicks();

  await pressFirst('button', 'Not for me');
  await expectPicks('Fig', 'Rose');

  await pressControl('Undo');
  await expectPicks('Iris', 'Rose');
  expect(api.requestsTo(`DELETE /me/dismissals/${iris.id}`)).toHaveLength(1);
});

describe.each([
  ['no replacement exists', picking(rose)],
  ['the replacement request fails', { 'GET /me/recommendations': lostConnection }],
])('when %s', (_, responses) => {
  beforeEach(async () => {
    const api = await openPicks();
    api.answer(responses);
    await pressFirst('button', 'Not for me');
  });

  test('the dismissed pick is removed', async () => {
    await expectPicks('Rose');
  });

  test('Undo restores the dismissed pick', async () => {
    await pressControl('Undo');

    await expectPicks('Iris', 'Rose');
  });
});

test.each([
  ['Wishlist', 'checkbox', `PUT /collection/${iris.id}`],
  ['Not for me', 'button', `PUT /me/dismissals/${iris.id}`],
  ['Refresh', 'button', 'GET /me/recommendations'],
])('a failed "%s" says so and changes nothing', async (name, role, route) => {
  const api = await openPicks();
  api.answer({ [route]: lostConnection });

  await pressFirst(role, name);

  expect(await screen.findByText(/couldn’t reach/)).toBeVisible();
  await waitFor(() => expect(first('checkbox', 'Wishlist')).not.toBeChecked());
  expect(shownPicks()).toEqual(['Iris', 'Rose']);
});

test('offline, picks can be read but not changed', async () => {
  await openPicks();

  await setConnected(false);

  expect(first('checkbox', 'Wishlist')).toBeDisabled();
  expect(first('button', 'Not for me')).toBeDisabled();
  expect(screen.getByText(/Reconnect to make changes/)).toBeVisible();
});

test.each([
  ['background', 1],
  ['inactive', 0],
])('returning from app state %s refetches the picks %i times', async (state, expectedCount) => {
  const api = await openPicks();
  const initialCount = api.requestsTo('GET /me/recommendations').length;

  await setAppState(state);
  await setAppState('active');

  expect(api.requestsTo('GET /me/recommendations')).toHaveLength(initialCount + expectedCount);
});

test('refetches the picks when a link on another screen selects the mounted tab', async () => {
  const api = await openPicks();
  await pressControl('Home', 'tab');
  await screen.findByText('Fig');
  api.answer(picking(rose));

  await pressControl(/WDSQ/);

  await expectPicks('Rose');
});
