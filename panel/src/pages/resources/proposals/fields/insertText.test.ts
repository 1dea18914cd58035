import { insertText } from './insertText';

test.each([
  ['', 0, '9 hours'],
  ['We gave.', 7, 'We gave 9 hours.'],
  ['We gave in May', 8, 'We gave 9 hours in May'],
  ['Time ()', 6, 'Time (9 hours)'],
])('inserting into %j at index %i gives %j', (text, index, expected) => {
  expect(insertText(text, index, '9 hours').text).toBe(expected);
});
