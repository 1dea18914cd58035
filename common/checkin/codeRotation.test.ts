import {
  REFILL_RETRY_DELAY_MS,
  REFILL_THRESHOLD,
  ROTATION_INTERVAL_MS,
  startCodeRotation,
} from './codeRotation';

const BATCH_SIZE = 2 * REFILL_THRESHOLD;

function createBatchFetcher() {
  let payloadCount = 0;
  return jest.fn(async () =>
    Array.from({ length: BATCH_SIZE }, () => `payload-${payloadCount++}`),
  );
}

function startRotation(fetchPayloads) {
  const states = [];
  const stop = startCodeRotation({
    fetchPayloads,
    onChange: state => states.push(state),
  });
  return { states, stop };
}

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

test('shows each payload once, without a gap between batches', async () => {
  const { states } = startRotation(createBatchFetcher());

  await jest.advanceTimersByTimeAsync(BATCH_SIZE * ROTATION_INTERVAL_MS);

  expect(states.map(state => state.payload)).toEqual(
    Array.from({ length: BATCH_SIZE + 1 }, (_, index) => `payload-${index}`),
  );
});

test('shows the prefetched payloads while refills fail, then none', async () => {
  const error = new Error('offline');
  const { states } = startRotation(
    jest
      .fn()
      .mockResolvedValueOnce(['first', 'second'])
      .mockRejectedValue(error),
  );

  await jest.advanceTimersByTimeAsync(2 * REFILL_RETRY_DELAY_MS);

  expect(states[1].payload).toBe('second');
  expect(states.at(-1)).toEqual({ payload: null, error });
});

test('recovers after a failed first batch', async () => {
  const { states } = startRotation(
    createBatchFetcher().mockRejectedValueOnce(new Error('offline')),
  );

  await jest.advanceTimersByTimeAsync(
    REFILL_RETRY_DELAY_MS + ROTATION_INTERVAL_MS,
  );

  expect(states.at(-1)).toEqual({ payload: 'payload-0', error: null });
});

test('reports nothing after it is stopped', async () => {
  const { states, stop } = startRotation(createBatchFetcher());

  stop();
  await jest.advanceTimersByTimeAsync(ROTATION_INTERVAL_MS);

  expect(states).toEqual([]);
});
