import * as api from './generated';

async function loadI18n(language) {
  const { activateLanguage, createI18n } = require('./translations');
  const i18n = await createI18n();
  await activateLanguage(i18n, language, { [language]: async () => ({}) });
  return i18n;
}

test.each([
  ['errors', api.ErrorCode],
  ['fieldErrors', api.FieldReason],
  ['skills', api.Skill],
  ['categories', api.Category],
  ['applicationStatuses', api.ApplicationStatus],
  ['listingStatuses', api.ListingStatus],
  ['organisationTypes', api.OrganisationType],
])(
  '%s has a translation for every value of its API enum',
  async (prefix, apiEnum) => {
    const i18n = await loadI18n('en');

    const missingValues = Object.values(apiEnum).filter(
      value => !i18n.exists(`${prefix}.${value}`),
    );

    expect(missingValues).toEqual([]);
  },
);

test('only the active language is evaluated', async () => {
  jest.resetModules();

  await loadI18n('tr');

  expect(require('moment').locales()).toEqual(['en', 'tr']);
});

describe('without Intl.PluralRules at start-up', () => {
  const { PluralRules } = Intl;

  beforeEach(() => {
    delete Intl.PluralRules;
    jest.resetModules();
  });

  afterEach(() => {
    Intl.PluralRules = PluralRules;
  });

  test.each([
    ['ru', 1, '1 час'],
    ['ru', 2, '2 часа'],
    ['ru', 5, '5 часов'],
    ['ru', 21, '21 час'],
    ['ar', 0, '0 ساعة'],
    ['ar', 1, 'ساعة واحدة'],
    ['ar', 2, 'ساعتان'],
    ['ar', 3, '3 ساعات'],
    ['ar', 11, '11 ساعة'],
    ['ar', 100, '100 ساعة'],
  ])('%s writes %i hours as %s', async (language, count, expected) => {
    const i18n = await loadI18n(language);

    expect(i18n.t('units.hours', { count })).toBe(expected);
  });

  test.each([
    [0, 'zero'],
    [11, 'many'],
    [100, 'other'],
  ])('Arabic selects for %i the form %s', async (count, expectedForm) => {
    const i18n = await loadI18n('ar');

    const { exactUsedKey } = i18n.t('units.hours', {
      count,
      returnDetails: true,
    });

    expect(exactUsedKey).toBe(`units.hours_${expectedForm}`);
  });
});
