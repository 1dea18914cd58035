import { screen } from '@testing-library/react-native';
import { createServer } from '../../../dev/testing/createServer';
import { pressButton } from '../../../dev/testing/interactions';
import { renderScreen } from '../../../dev/testing/renderApp';
import {
  addCertificateRoutes,
  createCertificate,
} from '../../../dev/testing/routes/certificates';

function renderCertificates(certificates) {
  const server = createServer();
  addCertificateRoutes(server, certificates);
  return renderScreen('CertificateList', undefined, { server });
}

test('a row opens its certificate', async () => {
  await renderCertificates([
    createCertificate(),
    createCertificate({
      id: 'second',
      title: 'Reading buddy',
      verifyCode: 'ABCDE12345',
    }),
  ]);

  await pressButton(/Reading buddy/);

  expect(await screen.findByText('ABCDE 12345')).toBeOnTheScreen();
});

test('marks a revoked certificate', async () => {
  await renderCertificates([createCertificate({ revoked: true })]);

  expect(
    await screen.findByRole('button', { name: /Moda shore clean-up/ }),
  ).toHaveTextContent(/Revoked/);
});

test('the empty state leads to Discover', async () => {
  await renderCertificates([]);

  await pressButton('Find volunteering');

  expect(await screen.findByRole('tab', { name: 'Discover' })).toBeSelected();
});
