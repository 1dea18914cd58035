import type { Session } from './storedSession';
import type { UserStorage } from './userStorage';

export interface SessionContext extends Session {
  /** Survives a 401. Erased by sign-out, and when another user signs in. */
  storage: UserStorage;
}

export type Cleanup = () => void | Promise<void>;

/**
 * Work that lasts as long as a session. It starts before the first signed-in
 * screen renders, so it must not await the network. Its cleanup runs on
 * sign-out and after a 401.
 */
export type SessionTask = (
  context: SessionContext,
) => Cleanup | Promise<Cleanup>;

/** Run `steps` concurrently. A failure is logged and does not affect the other steps. */
async function runIsolated<Result>(
  steps: (() => Result | Promise<Result>)[],
): Promise<Result[]> {
  const outcomes = await Promise.allSettled(steps.map(async step => step()));
  return outcomes.flatMap(outcome => {
    if (outcome.status === 'rejected') {
      console.error('A session task failed.', outcome.reason);
      return [];
    }
    return [outcome.value];
  });
}

/** Start `tasks`, and return the function that runs all their cleanups. */
export async function startSessionTasks(
  tasks: SessionTask[],
  context: SessionContext,
): Promise<Cleanup> {
  const cleanups = await runIsolated(tasks.map(task => () => task(context)));

  return async () => {
    await runIsolated(cleanups);
    context.storage.close();
  };
}
