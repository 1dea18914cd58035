import { parseBloodType } from './parseBloodType';

test.each([
  ['O+', '0+'],
  ['0 Rh (-)', '0-'],
  ['AB−', 'AB-'],
  ['a pos', 'A+'],
  ['Blood group B Rh(D) negative', 'B-'],
])('parses %p as %s', (text, expectedType) => {
  expect(parseBloodType(text)).toBe(expectedType);
});

test.each(['', 'unknown', 'A', 'Positive', 'A+ or B+', 'not A+'])(
  'returns null for %p',
  text => {
    expect(parseBloodType(text)).toBeNull();
  },
);
