import { isolateText } from './bidi';
import { isolateOppositeParagraphs } from './textDirection';

test('isolates each English paragraph in a right-to-left layout', () => {
  expect(isolateOppositeParagraphs('500 oaks\nBring gloves.', 'rtl')).toBe(
    `${isolateText('500 oaks')}\n${isolateText('Bring gloves.')}`,
  );
});

test('isolates an Arabic sentence in a left-to-right layout', () => {
  expect(isolateOppositeParagraphs('مرحبا!', 'ltr')).toBe(
    isolateText('مرحبا!'),
  );
});

test.each(['Deniz · قبل 8 دقائق', 'Deniz Yıldız', '09:30'])(
  'leaves %j unchanged in a right-to-left layout',
  text => {
    expect(isolateOppositeParagraphs(text, 'rtl')).toBe(text);
  },
);
