import { toAsciiDigits } from './numbers';

test.each(['+٩٠٥٠١٢٣٤٥٦٧٨', '+۹۰۵۰۱۲۳۴۵۶۷۸'])(
  '%s converts to ASCII digits',
  text => {
    expect(toAsciiDigits(text)).toBe('+905012345678');
  },
);
