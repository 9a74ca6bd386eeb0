import { act, fireEvent, screen } from '@testing-library/react-native';
import { Image } from 'react-native';
import { LinearGradient } from 'react-native-svg';
import { aPerfume } from '../../test/app/perfumes';
import { pressControl, renderApp } from '../../test/app/renderApp';
import { pageOf } from '../../test/app/scriptedApi';
import { FAMILY_COLORS } from '../../theme/colors';

async function showOnHome(fields) {
  const perfume = aPerfume(fields);
  await renderApp({
    responses: {
      'GET /perfumes/trending': pageOf([perfume]),
      [`GET /perfumes/${perfume.id}`]: perfume,
    },
  });
  return screen.findByRole('button', { name: /Essai/ });
}

async function openPerfume(fields) {
  await showOnHome(fields);
  await pressControl(/Essai/);
  await screen.findByText('Write review');
}

test('the page shows all that is known of a perfume', async () => {
  await openPerfume({
    year: 1925,
    concentration: 'EDP',
    topNotes: ['Calabrian bergamot', 'Lemon'],
    heartNotes: ['Iris'],
    baseNotes: ['Indian oud'],
    moods: ['sensual'],
    discontinued: true,
    ratingAvg: 3,
    ratingCount: 1200,
  });

  for (const text of [
    'Maison Essai',
    'Eau de Parfum · 1925 · Shared',
    'Calabrian bergamot, Lemon',
    'Iris',
    'Indian oud',
    'Sensual',
    'Discontinued',
    '1,200 reviews',
  ]) {
    expect(screen.getByText(text)).toBeVisible();
  }
  expect(screen.getByLabelText('3.0 out of 5')).toBeVisible();
});

test('a perfume without notes or reviews says so, and shows its accords', async () => {
  await openPerfume({ accords: ['woody', 'fougère'], productType: 'Hair Mist' });

  for (const text of [
    'Hair Mist · Shared',
    /notes aren’t listed/,
    'Woody',
    'Fougère',
    'Not rated yet',
  ]) {
    expect(screen.getByText(text)).toBeVisible();
  }
  expect(screen.queryByText(/Top notes|Moods|Discontinued/)).toBeNull();
});

test('a double tap opens the page once', async () => {
  const tile = await showOnHome();

  await act(async () => {
    fireEvent.press(tile);
    fireEvent.press(tile);
  });
  await pressControl('Back');

  expect(screen.getByText('Trending this week')).toBeVisible();
});

test('an image that fails gives way to a bottle in the colours of the families', async () => {
  const tile = await showOnHome({
    imageUrl: 'https://api.scentiform.test/images/1',
    families: ['amber', 'floral'],
  });
  const colours = () =>
    tile
      .findAllByType(LinearGradient)
      .flatMap(({ props }) => props.children.map(stop => stop.props.stopColor));
  expect(colours()).toEqual([]);

  fireEvent(tile.findByType(Image), 'error');

  expect(colours()).toEqual([FAMILY_COLORS.amber, FAMILY_COLORS.floral]);
});
