import { getInitials } from './initials';

test.each([
  ['Deniz Yıldız', 'DY'],
  ['Green Roots Association', 'GR'],
  ['  patika ', 'P'],
  ['🌱 "Çınar" & Co', 'ÇC'],
  ['متطوع تجريبي', 'م\u200Cت'],
  ['', ''],
])('the initials of %j are %j', (name, expectedInitials) => {
  expect(getInitials(name)).toBe(expectedInitials);
});
