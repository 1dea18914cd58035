import { AxiosError } from 'axios';
import { toApiError } from './ApiError';

function createResponseError(status, data) {
  return new AxiosError('Request failed', undefined, undefined, null, {
    status,
    data,
  });
}

test('an error body supplies the code and the rejected fields', () => {
  const body = {
    code: 'validation_failed',
    message: 'message is too long',
    fields: { message: 'too_long' },
  };

  expect(toApiError(createResponseError(422, body))).toMatchObject({
    ...body,
    status: 422,
  });
});

test.each([
  [502, 'offline'],
  [500, 'unknown'],
])('a %i with an HTML body has the code %s', (status, expected) => {
  expect(toApiError(createResponseError(status, '<html>')).code).toBe(expected);
});

test('an error that is not from a request is unknown', () => {
  expect(toApiError(new TypeError('Invalid value')).code).toBe('unknown');
});
