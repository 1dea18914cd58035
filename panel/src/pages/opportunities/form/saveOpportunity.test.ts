import { getDuplicateValues, getStoredValues } from './defaultValues';
import { createOpportunitySchema } from './opportunitySchema';
import { createEditor, createPublisher } from './saveOpportunity';

const listing = {
  id: 'listing-1',
  title: 'Shore clean-up',
  description: 'Bring gloves.',
  category: 'environment',
  language: 'en',
  coverUrl: null,
  city: 'berlin-de',
  cityName: 'Berlin',
  timeZone: 'Europe/Berlin',
  address: 'Wannsee',
  lat: 52.52,
  lon: 13.41,
  hasExactLocation: false,
  startAt: '2027-07-10T07:00:00Z',
  endAt: '2027-07-10T10:00:00Z',
  hours: 3,
  points: 20,
  slots: 5,
  filled: 0,
  skills: [],
  eventId: null,
};
const schema = createOpportunitySchema('listings', key => key);

function createApi() {
  return {
    sendCreate: jest.fn(),
    sendUpdate: jest.fn(),
    uploadCover: jest.fn(),
    deleteCover: jest.fn(),
  };
}

function createDraft(changes = {}, stored = listing) {
  return schema.parse({ ...getStoredValues(stored), ...changes });
}

function listInvalidFields(values) {
  return schema.safeParse(values).error.issues.map(issue => issue.path[0]);
}

test('the city centre and derived hours are sent as null', () => {
  expect(createDraft().fields).toMatchObject({
    lat: null,
    lon: null,
    hours: null,
  });
});

test('exact coordinates and entered hours are kept', () => {
  const stored = { ...listing, hasExactLocation: true, hours: 2.5 };

  expect(createDraft({}, stored).fields).toMatchObject({
    lat: 52.52,
    lon: 13.41,
    hours: 2.5,
  });
});

test('a duplicate needs only new dates', () => {
  expect(listInvalidFields(getDuplicateValues(listing))).toEqual([
    'startDate',
    'endDate',
  ]);
});

test('a start time that the clocks skip is refused', () => {
  const values = {
    ...getStoredValues(listing),
    startDate: '2027-03-28',
    startTime: '02:30',
  };

  expect(listInvalidFields(values)).toEqual(['startTime']);
});

test('a listing with a linked event is not repeated', () => {
  expect(createDraft({ weekCount: '4', eventId: 'event-1' }).weekCount).toBe(1);
});

test('every week of a repeat gets the cover', async () => {
  const api = createApi();
  const draft = createDraft({
    weekCount: '3',
    cover: new File([], 'cover.png'),
  });

  const ids = await createPublisher(api, 'organisation-1')(draft, jest.fn());

  expect(new Set(ids).size).toBe(3);
  expect(api.uploadCover.mock.calls.map(([id]) => id)).toEqual(ids);
});

describe('after a repeat failed halfway', () => {
  async function publishTwice(api) {
    const publishDraft = createPublisher(api, 'organisation-1');
    api.sendCreate
      .mockResolvedValueOnce()
      .mockRejectedValueOnce(new Error('timeout'));
    await expect(
      publishDraft(createDraft({ weekCount: '3' }), jest.fn()),
    ).rejects.toThrow('timeout');
    return publishDraft(
      createDraft({ weekCount: '3', title: 'Lake clean-up' }),
      jest.fn(),
    );
  }

  test('a retry creates no duplicate', async () => {
    const api = createApi();

    await publishTwice(api);

    expect(new Set(api.sendCreate.mock.calls.map(([, id]) => id)).size).toBe(3);
  });

  test('a retry applies later edits to the weeks already created', async () => {
    const api = createApi();

    const [firstId] = await publishTwice(api);

    expect(api.sendUpdate).toHaveBeenCalledWith(
      firstId,
      expect.objectContaining({ title: 'Lake clean-up' }),
    );
  });
});

test.each([
  ['keeps an untouched', {}, 0],
  ['deletes a removed', { cover: null }, 1],
])('editing %s cover', async (_, changes, expectedDeletionCount) => {
  const api = createApi();
  const stored = {
    ...listing,
    coverUrl: 'https://damla.example/images/1.jpeg',
  };

  await createEditor(api, stored)(createDraft(changes, stored), jest.fn());

  expect(api.deleteCover).toHaveBeenCalledTimes(expectedDeletionCount);
});
