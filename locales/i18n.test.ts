import { ApiError } from '../services/apiError';
import { restoreLanguage } from '../services/language';
import { errorMessage } from '../utils/errorMessage';
import { english } from './english';
import { french } from './french';
import { currentLanguage, i18n } from './i18n';

const placeholdersOf = wording =>
  typeof wording === 'string'
    ? [...new Set(wording.match(/{{\w+|<\w+/g))].filter(name => name !== '{{count').sort()
    : Object.fromEntries(
        Object.entries(wording).map(([key, value]) => [key, placeholdersOf(value)]),
      );

afterEach(() => jest.restoreAllMocks());

test('French has every English text, with the same placeholders', () => {
  expect(placeholdersOf(french)).toEqual(placeholdersOf(english));
});

test.each([
  ['fr-CA', 'fr'],
  ['en-US', 'en'],
  ['de-DE', 'en'],
])('a device set to %s gets %s', async (locale, language) => {
  jest.spyOn(Intl.DateTimeFormat.prototype, 'resolvedOptions').mockReturnValue({ locale });

  await restoreLanguage();

  expect(currentLanguage()).toBe(language);
});

test.each([
  [1, '1 second'],
  [61, '2 minutes'],
  [5 * 3600, '5 hours'],
])('a wait of %i seconds reads "%s"', async (retryAfterSeconds, wait) => {
  await i18n.changeLanguage('en');

  expect(errorMessage(new ApiError('rate_limited', { retryAfterSeconds }))).toBe(
    `Too many tries. Try again in ${wait}.`,
  );
});
