import { palette } from './palette';

const WCAG_AA_CONTRAST = 4.5;

function getLuminance(hexColor) {
  const [red, green, blue] = [1, 3, 5]
    .map(index => parseInt(hexColor.slice(index, index + 2), 16) / 255)
    .map(value =>
      value <= 0.04045 ? value / 12.92 : ((value + 0.055) / 1.055) ** 2.4,
    );
  return 0.2126 * red + 0.7152 * green + 0.0722 * blue;
}

function getContrast(colorPair) {
  const luminances = colorPair.map(color => getLuminance(color) + 0.05);
  return Math.max(...luminances) / Math.min(...luminances);
}

test.each(['light', 'dark'])('%s text colours meet WCAG AA', colorScheme => {
  const { colors, tones } = palette[colorScheme];
  const toneColors = Object.values(tones);
  const textColors = [
    colors.text,
    colors.textSecondary,
    colors.textCaption,
    ...toneColors.map(tone => tone.text),
  ];
  const colorPairs = [
    ...textColors.map(color => [color, colors.page]),
    ...textColors.map(color => [color, colors.card]),
    ...toneColors.map(tone => [tone.text, tone.tint]),
    ...toneColors.map(tone => [colors.onFill, tone.fill]),
    [colors.onFill, colors.header],
    [colors.onFill, colors.headerDanger],
    [colors.onInverse, colors.inverse],
  ];

  expect(
    colorPairs.filter(pair => getContrast(pair) < WCAG_AA_CONTRAST),
  ).toEqual([]);
});
