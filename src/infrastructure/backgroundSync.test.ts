import {
  BackgroundTaskResult,
  BackgroundTaskStatus,
  getStatusAsync,
  registerTaskAsync,
} from 'expo-background-task';
import { defineTask } from 'expo-task-manager';
import { registerBackgroundSync } from './backgroundSync';

jest.mock('expo-background-task', () => ({
  BackgroundTaskStatus: { Restricted: 1, Available: 2 },
  BackgroundTaskResult: { Success: 1, Failed: 2 },
  getStatusAsync: jest.fn(),
  registerTaskAsync: jest.fn(),
}));
jest.mock('expo-task-manager', () => ({ defineTask: jest.fn() }));
jest.mock('../services/logWarning');

beforeEach(() => {
  jest.mocked(defineTask).mockReset();
  jest.mocked(registerTaskAsync).mockReset();
  jest.mocked(getStatusAsync).mockResolvedValue(BackgroundTaskStatus.Available);
});

it('defines the task synchronously', async () => {
  const registration = registerBackgroundSync(jest.fn());

  expect(defineTask).toHaveBeenCalledTimes(1);
  await registration;
});

it('registers the defined task with an interval of 15 minutes', async () => {
  await registerBackgroundSync(jest.fn());

  const [taskName] = jest.mocked(defineTask).mock.lastCall;
  expect(registerTaskAsync).toHaveBeenCalledWith(taskName, { minimumInterval: 15 });
});

it.each([
  ['resolves', () => Promise.resolve(), BackgroundTaskResult.Success],
  ['rejects', () => Promise.reject(new Error('Storage locked')), BackgroundTaskResult.Failed],
])('returns the task result of a sync that %s', async (_outcome, syncOutbox, expectedResult) => {
  await registerBackgroundSync(syncOutbox);

  const [, runTask] = jest.mocked(defineTask).mock.lastCall;
  expect(await runTask()).toBe(expectedResult);
});

it('does not register where background tasks are restricted', async () => {
  jest.mocked(getStatusAsync).mockResolvedValue(BackgroundTaskStatus.Restricted);

  await registerBackgroundSync(jest.fn());

  expect(registerTaskAsync).not.toHaveBeenCalled();
});

it('resolves when the registration fails', async () => {
  jest.mocked(registerTaskAsync).mockRejectedValue(new Error('Scheduler unavailable'));

  await expect(registerBackgroundSync(jest.fn())).resolves.toBeUndefined();
});
