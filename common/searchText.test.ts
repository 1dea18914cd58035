import { normalizeSearchText } from './searchText';

test.each([
  ['İSTANBUL', 'ıstanbul'],
  ['Çağrı Işık', 'cagri isik'],
  ['Gergő  Szűcs', 'gergo szucs'],
  ['Jonas Weiß', 'JONAS WEISS'],
  ['Ɗanjuma Əliyev', 'danjuma eliyev'],
  ['علي كريم', 'علی کریم'],
])('treats %s and %s alike', (text, variant) => {
  expect(normalizeSearchText(text)).toBe(normalizeSearchText(variant));
});

test('keeps the letters of other scripts', () => {
  expect(normalizeSearchText('Жанна-Мария ٣')).toBe('жанна мария 3');
});
