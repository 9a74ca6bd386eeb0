import { act, fireEvent, screen } from '@testing-library/react-native';
import { FlatList, Text } from 'react-native';
import { aPerfume } from '../../test/app/perfumes';
import { pressControl, renderApp } from '../../test/app/renderApp';
import { pageOf } from '../../test/app/scriptedApi';

let slot;
function Provider(props) {
  slot = props;
  return <Text>Ad on {props.placement}</Text>;
}

const label = () => screen.queryByText('Advertisement', { includeHiddenElements: true });

test('without a provider there is no slot', async () => {
  await renderApp();

  expect(label()).toBeNull();
});

test('Home’s slot shows once its ad has loaded, and goes if it fails', async () => {
  await renderApp({ adSlot: Provider });
  expect(label()).not.toBeVisible();

  await act(async () => slot.onLoad());
  expect(screen.getByText('Ad on home')).toBeVisible();

  await act(async () => slot.onFail());
  expect(label()).toBeNull();
});

test('a provider that throws loses its slot and nothing else', async () => {
  const reactReport = jest.spyOn(console, 'error').mockImplementation(() => {});

  await renderApp({
    adSlot: () => {
      throw new Error('No ad');
    },
  });

  expect(label()).toBeNull();
  expect(screen.getByText('Trending this week')).toBeVisible();
  reactReport.mockRestore();
});

test('Search has a slot after every 20 results', async () => {
  const results = Array.from({ length: 45 }, (_, index) => aPerfume({ name: `No. ${index + 1}` }));
  await renderApp({ adSlot: Provider, responses: { 'GET /perfumes': pageOf(results) } });
  await pressControl('Search', 'tab');
  await screen.findByText('No. 1');

  const list = screen.UNSAFE_getByType(FlatList).findByType('RCTScrollView');
  fireEvent(list, 'layout', { nativeEvent: { layout: { width: 390, height: 9000 } } });
  fireEvent(list, 'contentSizeChange', 390, 9000);
  await screen.findByText('No. 45');

  const lines = screen.getAllByText(/^No\. |^Ad on search/, { includeHiddenElements: true });
  const ads = screen.getAllByText('Ad on search', { includeHiddenElements: true });
  expect(ads.map(ad => lines[lines.indexOf(ad) - 1].props.children)).toEqual(['No. 20', 'No. 40']);
});
