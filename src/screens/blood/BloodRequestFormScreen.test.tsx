import { toIsoDate } from '@damla/common/timeZones';
import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import moment from 'moment';
import { ScrollView } from 'react-native';
import { createServer } from '../../../dev/testing/createServer';
import { pressButton, selectOption } from '../../../dev/testing/interactions';
import { renderScreen } from '../../../dev/testing/renderApp';
import {
  addBloodRoutes,
  CONTACT_PHONE,
  createBloodRequest,
} from '../../../dev/testing/routes/blood';

const CREATE_URL = '/blood-requests';

async function renderFilledForm(language = 'en') {
  const server = createServer();
  const requests = [];
  addBloodRoutes(server, requests);
  const { runtime } = await renderScreen('BloodRequestForm', undefined, {
    server,
    language,
  });
  const { t } = runtime.i18n;
  const typeText = (field, text) =>
    fireEvent.changeText(screen.getByLabelText(t(`blood:form.${field}`)), text);

  fireEvent.press(await screen.findByText(/^\W*B−/));
  fireEvent.press(screen.getByLabelText(t('blood:form.moreUnits')));
  typeText('hospitalName', ' Shore  Hospital ');
  typeText('address', 'Rıhtım Cd. 14');
  fireEvent.press(screen.getByText(t('blood:deadline.hours', { count: 12 })));
  typeText('contactPhone', '0501 234 56 78');

  async function publishForm() {
    fireEvent.press(screen.getByText(t('blood:form.review')));
    fireEvent.press(await screen.findByText(t('blood:review.publish')));
  }
  const getBodies = () =>
    server.getRequests('POST', CREATE_URL).map(({ body }) => body);
  return { server, requests, typeText, publishForm, getBodies };
}

test('the reviewed form is published with normalised values', async () => {
  const { publishForm, getBodies } = await renderFilledForm();

  await publishForm();

  await screen.findByText('Your call is out');
  expect(getBodies()).toMatchObject([
    {
      bloodType: 'B-',
      units: 2,
      hospitalName: 'Shore Hospital',
      city: 'istanbul-tr',
      contactPhone: CONTACT_PHONE,
    },
  ]);
});

test('a form submitted in Arabic sends the deadline as ASCII ISO 8601', async () => {
  const { publishForm, getBodies } = await renderFilledForm('ar');

  await publishForm();

  await waitFor(() => expect(getBodies()).toHaveLength(1));
  expect(getBodies()[0].neededBy).toMatch(/^[0-9-]{10}T[0-9:.]{12}Z$/);
});

test('an empty form names every missing field once', async () => {
  await renderScreen('BloodRequestForm', undefined);

  await pressButton('Review call');

  const alerts = await screen.findAllByText(/^(Choose|Enter) .*\.$/);
  expect(alerts.map(alert => alert.props.children)).toEqual([
    'Choose the patient’s blood type.',
    'Enter the hospital’s name.',
    'Enter the street or district.',
    'Choose a time within the next 7 days.',
    'Enter a full phone number that donors can dial directly.',
  ]);
});

test('an empty form scrolls to the blood type', async () => {
  await renderScreen('BloodRequestForm', undefined);
  fireEvent(screen.getByLabelText('B negative'), 'layout', {
    nativeEvent: { layout: { y: 108 } },
  });

  await pressButton('Review call');

  await waitFor(() =>
    expect(ScrollView.prototype.scrollTo).toHaveBeenCalledWith({
      y: 100,
      animated: true,
    }),
  );
});

test('a deadline 8 days ahead does not reach the review', async () => {
  await renderFilledForm();
  await pressButton(/^Needed by/);
  fireEvent.press(
    screen.getByLabelText(
      toIsoDate(moment().add(8, 'days'), 'Europe/Istanbul'),
    ),
  );
  fireEvent.press(screen.getByText('Set time'));

  await pressButton('Review call');

  await screen.findByText('Choose a time within the next 7 days.');
  expect(screen.queryByText('Check and publish')).toBeNull();
});

test('a phone that the server refuses returns to the form with its text', async () => {
  const { server, publishForm } = await renderFilledForm();
  server.respondWithError('POST', CREATE_URL, 422, 'validation_failed', {
    contactPhone: 'invalid',
  });

  await publishForm();

  const phoneField = await screen.findByHintText(/Enter a full phone number/);
  expect(phoneField).toHaveDisplayValue('0501 234 56 78');
});

describe('after a timeout of an attempt that the server stored', () => {
  async function renderTimedOutForm() {
    const context = await renderFilledForm();
    const { server, requests, publishForm, getBodies } = context;
    server.respondWithTimeout('POST', CREATE_URL);
    await publishForm();
    await screen.findByText(/it won’t be posted twice/);
    requests.push(createBloodRequest({ ...getBodies()[0], isOwn: true }));
    addBloodRoutes(server, requests);
    return context;
  }

  test('a retry publishes nothing more', async () => {
    const { requests } = await renderTimedOutForm();

    await pressButton('Publish and alert donors');

    await screen.findByText('Your call is out');
    expect(requests).toHaveLength(1);
  });

  test('a corrected address edits the stored request', async () => {
    const { requests, typeText, publishForm } = await renderTimedOutForm();

    await pressButton('Change something');
    typeText('address', 'Rıhtım Cd. 41');
    await publishForm();

    await screen.findByText('Your call is out');
    expect(requests).toMatchObject([{ address: 'Rıhtım Cd. 41' }]);
  });

  test('a corrected blood type replaces the stored request', async () => {
    const { requests, publishForm } = await renderTimedOutForm();

    await pressButton('Change something');
    await selectOption('A positive');
    await publishForm();

    await screen.findByText('Your call is out');
    expect(requests).toMatchObject([
      { bloodType: 'B-', status: 'cancelled' },
      { bloodType: 'A+', status: 'open' },
    ]);
  });

  test('a retry is published anew if the stored request was cancelled', async () => {
    const { requests } = await renderTimedOutForm();
    requests[0].status = 'cancelled';

    await pressButton('Publish and alert donors');

    await screen.findByText('Your call is out');
    expect(requests).toMatchObject([
      { status: 'cancelled' },
      { status: 'open' },
    ]);
  });

  test('a correction is published anew if the stored request has closed', async () => {
    const { requests, typeText, publishForm } = await renderTimedOutForm();
    requests[0].status = 'expired';

    await pressButton('Change something');
    typeText('address', 'Rıhtım Cd. 41');
    await publishForm();

    await screen.findByText('Your call is out');
    expect(requests).toMatchObject([
      { status: 'expired' },
      { status: 'open', address: 'Rıhtım Cd. 41' },
    ]);
  });
});

test('a user with 3 open requests is warned before typing', async () => {
  const server = createServer();
  addBloodRoutes(
    server,
    Array.from({ length: 3 }, () => createBloodRequest({ isOwn: true })),
  );

  await renderScreen('BloodRequestForm', undefined, { server });

  expect(
    await screen.findByText(/already have 3 open blood calls/),
  ).toBeOnTheScreen();
});

test('a refusal at the limit links to the open requests, and keeps the draft', async () => {
  const { server, publishForm } = await renderFilledForm();
  server.respondWithError(
    'POST',
    CREATE_URL,
    409,
    'open_request_limit_reached',
  );
  await publishForm();

  await pressButton('My calls');
  await pressButton('Back');

  expect(await screen.findByText('Shore Hospital')).toBeOnTheScreen();
});
