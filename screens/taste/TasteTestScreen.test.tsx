import AsyncStorage from '@react-native-async-storage/async-storage';
import { act, fireEvent, screen } from '@testing-library/react-native';
import { anAccount } from '../../test/app/members';
import {
  advanceTimers,
  pressAndroidBack,
  pressControl,
  renderApp,
  setConnected,
  storedText,
} from '../../test/app/renderApp';
import { lostConnection } from '../../test/app/scriptedApi';

const account = anAccount();
const result = {
  scentCode: 'FLCQ',
  axisScores: { a: 0, b: 0, c: 0, d: 0 },
  topFamilies: ['fresh', 'citrus', 'musk'],
};

const option = choice => screen.getAllByRole('button', { name: /\w\. \w/ })['AB'.indexOf(choice)];
const tap = choice => act(async () => fireEvent.press(option(choice)));

async function answer(choices) {
  for (const choice of choices) {
    await advanceTimers(500);
    await tap(choice);
  }
}

async function openTest() {
  await pressControl('For you', 'tab');
  await pressControl('Take the taste test');
  await screen.findByRole('progressbar', { name: 'Taste test' });
}

async function inTest(options) {
  const app = await renderApp({ account, responses: { 'POST /tests': result }, ...options });
  await openTest();
  return {
    ...app,
    sent: () => app.api.requestsTo('POST /tests').map(({ body }) => body.answers.join('')),
  };
}

test('a tap moves on at once, and the second half of a double tap answers nothing', async () => {
  await inTest();

  await answer('A');
  expect(screen.getByText('2 of 16')).toBeVisible();

  await advanceTimers(350);
  expect(option('A')).toBeDisabled();
  await tap('A');
  await advanceTimers(1000);
  expect(screen.getByText('2 of 16')).toBeVisible();
  expect(option('A')).toBeEnabled();
});

test('a double tap on the last question cannot land on the result', async () => {
  const { sent } = await inTest();
  await answer('A'.repeat(16));

  await advanceTimers(350);
  expect(sent()).toEqual(['A'.repeat(16)]);
  expect(screen.queryByText('Retake test')).toBeNull();

  expect(await screen.findByText('Retake test')).toBeVisible();
});

test('Back shows the earlier answer, and a changed one is what is sent', async () => {
  const { sent } = await inTest();
  await answer('AB');

  await pressControl('Back');
  expect(option('B')).toHaveAccessibleName(/^An old forest.*Your answer$/);

  await answer('A' + 'B'.repeat(14));
  await screen.findByText('Retake test');
  expect(sent()).toEqual(['AA' + 'B'.repeat(14)]);
});

test('the test resumes at the first unanswered question, also after going back', async () => {
  const { relaunchApp, sent } = await inTest();
  await answer('ABA');
  await pressControl('Back');
  await pressControl('Back');
  await answer('A');

  await relaunchApp();
  await openTest();

  expect(screen.getByText('4 of 16')).toBeVisible();
  expect(sent()).toEqual([]);
});

test('Back on the first question leaves the test, and so does Finish later on any', async () => {
  await inTest();
  await pressControl('Back');
  await openTest();
  await answer('AB');

  await pressControl('Finish later');
  await openTest();

  expect(screen.getByText('3 of 16')).toBeVisible();
});

test('another member on the same device does not inherit a draft', async () => {
  await inTest();
  await answer('AB');
  screen.unmount();

  await inTest({ account: anAccount() });

  expect(screen.getByText('1 of 16')).toBeVisible();
});

test('a failed submit says why, and keeps the draft until one succeeds', async () => {
  const { api, relaunchApp, sent } = await inTest({ responses: { 'POST /tests': lostConnection } });
  await answer('AB'.repeat(8));
  expect(await screen.findByText(/Check your connection/)).toBeVisible();
  expect(await storedText()).toContain('testDraft');

  api.answer({ 'POST /tests': result });
  await relaunchApp();
  await openTest();
  await pressControl('Reveal my card');

  expect(await screen.findByText('Retake test')).toBeVisible();
  expect(sent()).toEqual(['AB'.repeat(8), 'AB'.repeat(8)]);
  expect(await storedText()).not.toContain('testDraft');
});

test('answers given offline are not queued, and wait for the member to send them', async () => {
  const { sent } = await inTest();
  await setConnected(false);
  await answer('B'.repeat(16));
  expect(screen.getByRole('button', { name: 'Reveal my card' })).toBeDisabled();

  await setConnected(true);
  await advanceTimers(1000);
  expect(sent()).toEqual([]);

  await pressControl('Reveal my card');
  await screen.findByText('Retake test');
  expect(sent()).toEqual(['B'.repeat(16)]);
});

test('a draft that cannot be stored says so, and the test goes on', async () => {
  await inTest();
  await advanceTimers(5000);
  jest.spyOn(AsyncStorage, 'setItem').mockRejectedValueOnce(new Error('The disk is full.'));

  await tap('A');

  expect(await screen.findByText(/progress couldn’t be saved/)).toBeOnTheScreen();
  expect(screen.getByText('2 of 16')).toBeVisible();
});

test('a card that cannot be captured says so, and can be shared at the next try', async () => {
  const { device } = await inTest();
  await answer('A'.repeat(16));
  device.cardCapture.toPng.mockRejectedValueOnce(new Error('The card could not be captured.'));

  await pressControl('Share card');
  expect(await screen.findByText(/card couldn’t be shared/)).toBeOnTheScreen();
  expect(device.writtenFiles).toEqual([]);

  await pressControl('Share card');
  expect(device.writtenFiles).toMatchObject([
    { name: 'scentiform-FLCQ.png', mimeType: 'image/png' },
  ]);
});

test('Android’s back button returns to the previous question', async () => {
  await inTest();
  await answer('AB');

  await pressAndroidBack();

  expect(screen.getByText('2 of 16')).toBeVisible();
});
