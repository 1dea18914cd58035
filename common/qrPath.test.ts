import { create as createQrCode } from 'qrcode';
import { createQrPath } from './qrPath';

test('draws one square per dark module', () => {
  const darkModules = createQrCode('DAMLA').modules.data.filter(Boolean);

  expect(createQrPath('DAMLA').path.match(/M/g)).toHaveLength(
    darkModules.length,
  );
});

test('surrounds the symbol with a quiet zone of four modules', () => {
  const { path, sideLength } = createQrPath('DAMLA');

  expect(path).toMatch(/^M4 4h/);
  expect(sideLength).toBe(4 + 21 + 4);
});
