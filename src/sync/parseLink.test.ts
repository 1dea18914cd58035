import { parseLink } from './parseLink';

const ID = '0b0f6c1e-5d0a-4c58-9d7e-3f2a1b4c5d6e';

test.each([
  'damla://sign-in#token=a-B_9',
  'https://damla.example/sign-in#token=a-B_9',
  'https://damla.example/sign-in?lang=tr#token=a-B_9',
])('%s is a sign-in link', url => {
  expect(parseLink(url)).toEqual({ kind: 'signIn', token: 'a-B_9' });
});

test.each([
  `damla://share/listing/${ID}`,
  `https://damla.example/share/listing/${ID}`,
  `http://localhost:8000/share/listing/${ID}/?utm_source=chat`,
])('%s is a share link', url => {
  expect(parseLink(url)).toEqual({
    kind: 'share',
    item: { type: 'listing', id: ID },
  });
});

test.each([
  '',
  'damla://',
  'damla://sign-in#token=',
  'damla://sign-in?token=abc',
  `damla://share/constructor/${ID}`,
  'damla://share/listing/truncated-id',
  `other://share/listing/${ID}`,
])('"%s" is ignored', url => {
  expect(parseLink(url)).toBeNull();
});
