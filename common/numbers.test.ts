import { parseInteger, toAsciiDigits } from './numbers';

test.each(['+٩٠٥٠١٢٣٤٥٦٧٨', '+۹۰۵۰۱۲۳۴۵۶۷۸'])(
  '%s converts to ASCII digits',
  text => {
    expect(toAsciiDigits(text)).toBe('+905012345678');
  },
);

test.each(['10', ' ١٠ ', '۱۰'])('"%s" parses as 10', text => {
  expect(parseInteger(text)).toBe(10);
});

test.each(['', '1.5', '١٫٥', '-1', '1e3', '2 units'])(
  '"%s" is not a non-negative integer',
  text => {
    expect(parseInteger(text)).toBeNull();
  },
);
