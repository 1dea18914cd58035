import { ApiError } from '@damla/common/api/ApiError';
import { getFileRefusal, getUploadRefusal, IMAGE_RULES } from './fileRules';

const LIMIT_BYTES = 10 * 1024 * 1024;

test.each([
  ['PHOTO.JPG', LIMIT_BYTES, null],
  ['photo.png', LIMIT_BYTES + 1, 'tooLarge'],
  ['photo.png.pdf', 1, 'wrongType'],
  ['png', 1, 'wrongType'],
])('%s of %d bytes has the refusal %s', (name, size, expectedRefusal) => {
  expect(getFileRefusal({ name, size }, IMAGE_RULES)).toBe(expectedRefusal);
});

test.each([
  ['payload_too_large', 413, {}, 'tooLarge'],
  ['validation_failed', 422, { file: 'too_large' }, 'tooLarge'],
  ['validation_failed', 422, { file: 'invalid' }, 'wrongType'],
  ['offline', null, {}, null],
])(
  'the error %s (%s, %j) is the refusal %s',
  (code, status, fields, expectedRefusal) => {
    expect(getUploadRefusal(new ApiError(code, code, status, fields))).toBe(
      expectedRefusal,
    );
  },
);
