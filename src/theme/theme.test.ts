import { createTheme } from './theme';

const OPTIONS = {
  colorScheme: 'light',
  language: 'en',
  isReducedMotion: false,
} as const;

test.each([
  ['tr', 'Poppins-Regular'],
  ['ru', 'Montserrat-Regular'],
  ['fa', 'Vazirmatn-Regular'],
])('body text in %s uses %s', (language, expectedFontFamily) => {
  expect(createTheme({ ...OPTIONS, language }).textStyles.body.fontFamily).toBe(
    expectedFontFamily,
  );
});

test('reduced motion sets the animation duration to zero', () => {
  expect(
    createTheme({ ...OPTIONS, isReducedMotion: true }).animationDuration,
  ).toBe(0);
});
