import { screen } from '@testing-library/react-native';
import { anAccount } from '../../test/app/members';
import {
  advanceTimers,
  openSettings,
  pressControl,
  pullToRefresh,
  renderApp,
} from '../../test/app/renderApp';
import { heldAnswer, lostConnection, pageOf, refusal } from '../../test/app/scriptedApi';

const account = anAccount({ role: 'moderator' });
const reportedPost = {
  targetType: 'comment',
  targetId: 'spam',
  perfumeName: 'Brume',
  author: null,
  text: 'Buy cheap decants.',
  status: 'visible',
  createdAt: account.createdAt,
  reports: [],
};

async function openQueue(responses = {}) {
  const { api } = await renderApp({
    account,
    responses: { 'GET /admin/reports': pageOf([reportedPost]), ...responses },
  });
  await openSettings();
  await pressControl('Admin');
  await screen.findByText(reportedPost.text);
  return api;
}

test('a 403 hides the cached report queue', async () => {
  const api = await openQueue({ 'POST /admin/reports/hide': refusal('forbidden') });

  api.answer({ 'GET /admin/reports': refusal('forbidden') });
  await pressControl('Hide');

  expect(await screen.findByText('This didn’t load')).toBeVisible();
  expect(screen.queryByText(reportedPost.text)).toBeNull();
});

test('the cached report queue stays hidden when a network error follows a 403', async () => {
  const api = await openQueue();
  api.answer({ 'GET /admin/reports': refusal('forbidden') });
  await pullToRefresh();

  api.answer({ 'GET /admin/reports': lostConnection });
  await pressControl('Try again');
  await advanceTimers(100);

  expect(screen.queryByText(reportedPost.text)).not.toBeOnTheScreen();
});

test('a hide request that fails after its screen unmounts shows an error', async () => {
  const hideResponse = heldAnswer();
  await openQueue({ 'POST /admin/reports/hide': hideResponse });
  await pressControl('Hide');
  await pressControl('Back');

  hideResponse.release(refusal('unavailable')());

  expect(await screen.findByText(/unavailable right now/)).toBeVisible();
});
