import { activateLanguage, createI18n } from '@damla/common/translations';
import { zListingCreate } from '../api/generated/zod.gen';
import { namespaceLoaders } from '../i18n/namespaces';
import {
  createNumberTextSchema,
  describeIssue,
  parseNumberText,
  timeTextSchema,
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

test.each([
  ['9', '09:00'],
  ['930', '09:30'],
  ['9.30', '09:30'],
  ['2359', '23:59'],
  ['١٤:٣٠', '14:30'],
])('the time "%s" is read as %s', (text, expected) => {
  expect(timeTextSchema.parse(text)).toBe(expected);
});

test.each(['24:00', '9:5', '2 pm'])('the time "%s" is refused', async text => {
  expect(await getErrorMessage(timeTextSchema, text)).toBe(
    'Enter a time like 14:30.',
  );
});
