import { joinNameParts } from './personNames';

test.each([
  [{ givenName: 'Anna', familyName: 'Kovács' }, 'en', 'Anna Kovács'],
  [{ givenName: 'Anna', familyName: 'Kovács' }, 'hu', 'Kovács Anna'],
  [{ givenName: 'Anna', familyName: null }, 'hu', 'Anna'],
  [{}, 'en', null],
])('the name %j in %s is %s', (nameParts, language, expectedName) => {
  expect(joinNameParts(nameParts, language)).toBe(expectedName);
});
