/** Return a function that runs asynchronous operations one at a time, in call order. */
export function createMutex() {
  let lastOperation: Promise<unknown> = Promise.resolve();

  return function runExclusive<Result>(
    operation: () => Promise<Result>,
  ): Promise<Result> {
    const result = lastOperation.then(operation, operation);
    lastOperation = result;
    return result;
  };
}
