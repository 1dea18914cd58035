import { createMutex } from '../../utils/mutex';

/** Wrap `publish` so that it skips an unchanged value, because the system rations updates. */
export function createChangePublisher<Value>(
  publish: (value: Value) => Promise<void>,
): (value: Value) => Promise<void> {
  const runExclusive = createMutex();
  let publishedJson: string | undefined;

  async function publishIfChanged(value: Value): Promise<void> {
    const json = JSON.stringify(value);
    if (json !== publishedJson) {
      await publish(value);
      publishedJson = json;
    }
  }

  return value =>
    runExclusive(() => publishIfChanged(value)).catch(error =>
      console.warn('Publishing failed. The next refresh retries it.', error),
    );
}
