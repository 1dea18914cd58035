import { formatLocalNumber, toAsciiDigits } from './numbers';

test.each(['+٩٠٥٠١٢٣٤٥٦٧٨', '+۹۰۵۰۱۲۳۴۵۶۷۸'])(
  '%s converts to ASCII digits',
  text => {
    expect(toAsciiDigits(text)).toBe('+905012345678');
  },
);

test('Azerbaijani has a decimal comma where Intl lacks that language', () => {
  const { NumberFormat } = Intl;
  jest
    .spyOn(Intl, 'NumberFormat')
    .mockImplementationOnce(
      locale => new NumberFormat(locale === 'az' ? 'en' : locale),
    );

  expect(formatLocalNumber(1701.5, 'az')).toBe('1.701,5');
});
