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

describe.each([
  ['fr-CA', 'fr', /^1\s100/],
  ['en-US', 'en', /^1,100/],
  ['de-DE', 'en', /^1,100/],
])('device locale %s', (locale, expectedLanguage, expectedCountPattern) => {
  beforeEach(async () => {
    jest.spyOn(Intl.DateTimeFormat.prototype, 'resolvedOptions').mockReturnValue({ locale });
    await restoreLanguage();
  });

  test(`selects language ${expectedLanguage}`, () => {
    expect(currentLanguage()).toBe(expectedLanguage);
  });

  test(`formats counts in language ${expectedLanguage}`, () => {
    expect(i18n.t('deletion.comments', { count: 1100 })).toMatch(expectedCountPattern);
  });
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
