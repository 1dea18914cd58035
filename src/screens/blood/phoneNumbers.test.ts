import { parsePhone } from './phoneNumbers';

test.each([
  '+٩٠٥٠١٢٣٤٥٦٧٨',
  '۰۵۰۱۲۳۴۵۶۷۸',
  '0501 234 56 78',
  '\u202a+90 (501) 234 56 78\u202c',
])('%s in a Turkish city is +905012345678', text => {
  expect(parsePhone(text, 'TR')).toBe('+905012345678');
});

test('a local number belongs to the country of the city', () => {
  expect(parsePhone('01512 3456789', 'DE')).toBe('+4915123456789');
});

test.each(['', 'call me', '0501 234', '0216 542 20 20 ext. 15'])(
  '"%s" is not a phone number',
  text => {
    expect(parsePhone(text, 'TR')).toBeNull();
  },
);
