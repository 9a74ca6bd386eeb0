import { screen } from '@testing-library/react-native';
import { ScrollView } from 'react-native';
import { anAccount, createProfile } from '../test/app/members';
import { aPerfume } from '../test/app/perfumes';
import { advanceTimers, pressControl, pullToRefresh, renderApp } from '../test/app/renderApp';
import { lostConnection, pageOf } from '../test/app/scriptedApi';

const account = anAccount();
const perfumes = pageOf([aPerfume({ name: 'Brume' })]);

describe.each([
  ['Home', 'GET /perfumes/trending', perfumes, 'Brume'],
  ['Search', 'GET /perfumes', perfumes, 'Brume'],
  ['Profile', `GET /users/${account.id}`, createProfile(account), account.nickname],
])('%s', (tab, route, response, expectedText) => {
  async function openTab() {
    const { api } = await renderApp({
      account,
      responses: { [route]: response, [`GET /users/${account.id}/collection`]: pageOf() },
    });
    await pressControl(tab, 'tab');
    await screen.findByText(expectedText);
    return api;
  }

  describe('a failed pull to refresh', () => {
    beforeEach(async () => {
      const api = await openTab();
      api.answer({ [route]: lostConnection });
      await pullToRefresh();
    });

    test('shows an error', async () => {
      expect(await screen.findByText(/couldn’t reach/)).toBeVisible();
    });

    test('keeps the cached content', async () => {
      await screen.findByText(/couldn’t reach/);

      expect(screen.getByText(expectedText)).toBeVisible();
    });
  });

  test('switching back to the tab keeps its scroll offset', async () => {
    await openTab();
    await advanceTimers(100);
    const scrollTo = ScrollView.prototype.scrollTo.mockClear();

    await pressControl('For you', 'tab');
    await pressControl(tab, 'tab');
    await advanceTimers(100);

    expect(scrollTo).not.toHaveBeenCalled();
  });

  test('pressing the focused tab scrolls to the top', async () => {
    await openTab();
    await advanceTimers(100);
    const scrollTo = ScrollView.prototype.scrollTo.mockClear();

    await pressControl(tab, 'tab');
    await advanceTimers(100);

    expect(scrollTo).toHaveBeenCalledWith({ y: 0, animated: true });
  });
});
