import { screen } from '@testing-library/react-native';
import { createServer } from '../../../dev/testing/createServer';
import {
  disconnectNetwork,
  pressButton,
} from '../../../dev/testing/interactions';
import { renderScreen } from '../../../dev/testing/renderApp';
import {
  addCertificateRoutes,
  createCertificate,
} from '../../../dev/testing/routes/certificates';

const VERIFY_URL = createCertificate().verifyUrl;

function renderCertificate(overrides) {
  const certificate = createCertificate(overrides);
  const server = createServer();
  addCertificateRoutes(server, [certificate]);
  return renderScreen(
    'CertificateDetail',
    { certificateId: certificate.id },
    { server },
  );
}

test('displays the status, code and QR code of a valid certificate', async () => {
  await renderCertificate();

  expect(await screen.findByText('Valid')).toBeOnTheScreen();
  expect(screen.getByText('8H3KQ 7MX2D')).toBeOnTheScreen();
  expect(screen.getByRole('img', { name: /QR code/ })).toBeOnTheScreen();
});

test.each([
  [1, 'gave 1 hour to'],
  [2.5, 'gave 2.5 hours to'],
])('states hours=%s as "%s"', async (hours, expectedText) => {
  await renderCertificate({ hours });

  expect(await screen.findByText(expectedText)).toBeOnTheScreen();
});

test('dates the work in its own time zone', async () => {
  await renderCertificate({
    startAt: '2027-01-16T22:00:00Z',
    endAt: '2027-01-17T01:00:00Z',
    timeZone: 'America/New_York',
  });

  expect(await screen.findByText('16 January 2027')).toBeOnTheScreen();
});

test('displays the first and last day of multi-day work', async () => {
  await renderCertificate({ endAt: '2027-01-18T10:00:00Z' });

  expect(
    await screen.findByText('16 January 2027 – 18 January 2027'),
  ).toBeOnTheScreen();
});

test('copies the verification link', async () => {
  const { services } = await renderCertificate();

  await pressButton(/Copy verification link/);

  expect(await screen.findByText('Link copied')).toBeOnTheScreen();
  expect(services.clipboard.store.getState().text).toBe(VERIFY_URL);
});

test('opens the public verification page', async () => {
  const { services } = await renderCertificate();

  await pressButton(/Open the public page/);

  expect(services.links.store.getState().openedUrls).toEqual([VERIFY_URL]);
});

test('shares the verification link with the unescaped title', async () => {
  const { services } = await renderCertificate({ title: 'Arts & crafts' });

  await pressButton('Share certificate');

  expect(services.sharing.store.getState().sharedContents).toMatchObject([
    { url: VERIFY_URL, message: expect.stringContaining('Arts & crafts') },
  ]);
});

test.each([
  ['Download as PDF', 'damla-certificate-8H3KQ7MX2D.pdf'],
  [/Volunteer record/, 'damla-volunteer-record.pdf'],
])('%s saves %s', async (buttonName, expectedFileName) => {
  const { services } = await renderCertificate();

  await pressButton(buttonName);

  expect(await screen.findByText('Saved to Downloads')).toBeOnTheScreen();
  expect(services.files.store.getState().savedFileNames).toEqual([
    expectedFileName,
  ]);
});

test('explains a revoked certificate instead of offering to share it', async () => {
  await renderCertificate({ revoked: true });

  expect(
    await screen.findByText('This certificate was revoked'),
  ).toBeOnTheScreen();
  expect(screen.queryByText('Share certificate')).not.toBeOnTheScreen();
  expect(screen.queryByLabelText('Download as PDF')).not.toBeOnTheScreen();
});

test('a certificate that was only listed opens offline', async () => {
  const server = createServer();
  addCertificateRoutes(server, [createCertificate()]);
  const { services } = await renderScreen('CertificateList', undefined, {
    server,
  });
  await screen.findByText('Moda shore clean-up');
  await disconnectNetwork(services);

  await pressButton(/Moda shore clean-up/);

  expect(await screen.findByText('8H3KQ 7MX2D')).toBeOnTheScreen();
});
