/** Resolve to whether `operation` succeeded within `timeoutMs`. It keeps running after that. */
export function waitForSuccess(
  operation: Promise<unknown>,
  timeoutMs: number,
): Promise<boolean> {
  return new Promise(resolve => {
    const timeout = setTimeout(() => resolve(false), timeoutMs);
    operation
      .then(() => resolve(true))
      .catch(() => resolve(false))
      .finally(() => clearTimeout(timeout));
  });
}
