import { Language } from './generated';
import { findBestLanguage, LANGUAGES } from './languages';

test('the table lists the same languages as the server', () => {
  expect(Object.keys(LANGUAGES).sort()).toEqual(Object.values(Language).sort());
});

test('the first supported device language is chosen', () => {
  expect(findBestLanguage(['ja-JP', 'tr-TR', 'ar'])).toBe('tr');
});

test('English is chosen when no device language is supported', () => {
  expect(findBestLanguage(['ja'])).toBe('en');
});
