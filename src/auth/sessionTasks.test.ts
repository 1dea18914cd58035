import { createFakeStorage } from '../../dev/fakes/storage';
import { startSessionTasks } from './sessionTasks';
import { openUserStorage } from './userStorage';

test('a failing cleanup is logged and does not stop the others', async () => {
  const logError = jest
    .spyOn(console, 'error')
    .mockImplementationOnce(() => {});
  const failingCleanup = () => Promise.reject(new Error('Cleanup failed.'));
  const otherCleanup = jest.fn();
  const storage = openUserStorage(createFakeStorage(), 'user');
  const stopTasks = await startSessionTasks(
    [() => failingCleanup, () => otherCleanup],
    { storage },
  );

  await stopTasks();

  expect(otherCleanup).toHaveBeenCalledTimes(1);
  expect(logError).toHaveBeenCalledTimes(1);
});

test('a write after the session has ended is ignored', async () => {
  const deviceStorage = createFakeStorage();
  const storage = openUserStorage(deviceStorage, 'user');
  const stopTasks = await startSessionTasks([], { storage });
  await stopTasks();

  await storage.setItem('key', 'value');

  expect(await deviceStorage.getAllKeys()).toEqual([]);
});
