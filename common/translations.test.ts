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
    [0, '0 نقطة'],
    [1, 'نقطة واحدة'],
    [2, 'نقطتان'],
    [3, '3 نقاط'],
  ])('%i points read %s in Arabic', async (count, expected) => {
    const i18n = await loadI18n('ar');

    expect(i18n.t('units.points', { count })).toBe(expected);
  });

  test.each([
    ['ru', [1, 2, 5, 21], ['one', 'few', 'many', 'one']],
    [
      'ar',
      [0, 1, 2, 3, 11, 100],
      ['zero', 'one', 'two', 'few', 'many', 'other'],
    ],
  ])(
    '%s selects the plural form of each count',
    async (language, counts, expectedForms) => {
      const i18n = await loadI18n('en');
      for (const form of expectedForms) {
        i18n.addResource(language, 'common', `form_${form}`, form);
      }

      const forms = counts.map(count =>
        i18n.t('form', { count, lng: language }),
      );

      expect(forms).toEqual(expectedForms);
    },
  );
});
