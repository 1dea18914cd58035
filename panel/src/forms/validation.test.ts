import { activateLanguage, createI18n } from '@damla/common/translations';
import { zListingCreate } from '../api/generated/zod.gen';
import { namespaceLoaders } from '../i18n/namespaces';
import {
  createNumberTextSchema,
  describeIssue,
  parseNumberText,
} from './validation';

async function getErrorMessage(schema, value) {
  const i18n = await createI18n();
  await activateLanguage(i18n, 'en', namespaceLoaders);
  const t = i18n.getFixedT('en', ['components', 'common']);
  return schema.safeParse(value, { error: issue => describeIssue(issue, t) })
    .error.issues[0].message;
}

test.each([
  [' 12 ', 12],
  ['2,5', 2.5],
  ['٢٫٥', 2.5],
  ['۴۰', 40],
  ['', null],
  ['1,000', NaN],
  ['1.000', NaN],
  ['1e3', NaN],
])('"%s" is read as %s', (text, expected) => {
  expect(parseNumberText(text)).toBe(expected);
});

test.each([
  ['', 'Please fill this in.'],
  ['many', 'Enter a number, without thousands separators.'],
  ['2.5', 'Enter a whole number.'],
  ['0', 'Enter 1 or more.'],
  ['10001', 'Enter 10,000 or less.'],
])(
  'the slot count "%s" gets the message "%s"',
  async (text, expectedMessage) => {
    const schema = createNumberTextSchema(zListingCreate.shape.slots);

    expect(await getErrorMessage(schema, text)).toBe(expectedMessage);
  },
);

test('a long text gets the limit that the server declares', async () => {
  expect(
    await getErrorMessage(zListingCreate.shape.title, 'a'.repeat(121)),
  ).toBe('Use at most 120 characters.');
});
