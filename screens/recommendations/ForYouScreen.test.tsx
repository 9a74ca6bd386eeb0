import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { RefreshControl } from 'react-native';
import { anAccount } from '../../test/app/members';
import { aPerfume } from '../../test/app/perfumes';
import { press, renderApp, setConnected } from '../../test/app/renderApp';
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
    answers: {
      ...picking(iris, rose),
      [`GET /perfumes/${iris.id}`]: iris,
      [`PUT /collection/${iris.id}`]: null,
      [`PUT /me/dismissals/${iris.id}`]: null,
      [`DELETE /me/dismissals/${iris.id}`]: null,
    },
  });
  await press('For you', 'tab');
  await expectPicks('Iris', 'Rose');
  await screen.findByRole('button', { name: 'Refresh', disabled: false });
  api.answer(picking(fig, oud));
  return api;
}

test('a member without a result is asked to take the test', async () => {
  const { api } = await renderApp({ account: anAccount() });

  await press('For you', 'tab');
  await press('Take the taste test');

  expect(await screen.findByText('1 of 16', { includeHiddenElements: true })).toBeOnTheScreen();
  expect(api.requestsTo('GET /me/recommendations')).toEqual([]);
});

test('a discontinued pick carries its badge', async () => {
  await openPicks();

  expect(first('button', /Because Rose/)).toHaveTextContent(/Discontinued/);
  expect(first('button', /Because Iris/)).not.toHaveTextContent(/Discontinued/);
});

test.each([
  ['the button is pressed', () => press('Refresh')],
  [
    'it is pulled',
    () => act(async () => fireEvent(screen.UNSAFE_getAllByType(RefreshControl).at(-1), 'refresh')),
  ],
  ['it is reopened', () => press('Search', 'tab').then(() => press('For you', 'tab'))],
])('shelving a pick leaves the list as it is until %s', async (_, renew) => {
  await openPicks();

  await pressFirst('checkbox', 'Wishlist');
  await press(/Because Iris/);
  await press('Back');
  await setConnected(false);
  await setConnected(true);
  await screen.findByRole('button', { name: 'Refresh', disabled: false });

  expect(shownPicks()).toEqual(['Iris', 'Rose']);
  expect(first('checkbox', 'Wishlist')).toBeChecked();

  await renew();
  await expectPicks('Fig', 'Oud');
});

test('"Not for me" replaces that pick alone, and undo puts it back', async () => {
  const api = await openPicks();

  await pressFirst('button', 'Not for me');
  await expectPicks('Fig', 'Rose');

  await press('Undo');
  await expectPicks('Iris', 'Rose');
  expect(api.requestsTo(`DELETE /me/dismissals/${iris.id}`)).toHaveLength(1);
});

test('a dismissed pick that nothing can replace leaves, and can come back', async () => {
  const api = await openPicks();
  api.answer(picking(rose));

  await pressFirst('button', 'Not for me');
  await expectPicks('Rose');

  await press('Undo');
  await expectPicks('Iris', 'Rose');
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
