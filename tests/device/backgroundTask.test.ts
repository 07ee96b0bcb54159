import { BackgroundTaskResult, registerTaskAsync } from 'expo-background-task';
import { defineTask } from 'expo-task-manager';
import { backgroundTask } from '../../device/backgroundTask';

jest.mock('expo-task-manager', () => ({ defineTask: jest.fn() }));
jest.mock('expo-background-task', () => ({
  BackgroundTaskResult: { Success: 1, Failed: 2 },
  registerTaskAsync: jest.fn(),
}));

it.each([
  ['Success', () => Promise.resolve()],
  ['Failed', () => Promise.reject(new Error('Storage failed'))],
] as const)('reports %s to the system', async (resultName, runTask) => {
  backgroundTask.defineTask(runTask);
  const [, executeTask] = jest.mocked(defineTask).mock.calls[0];

  expect(await executeTask({} as never)).toBe(BackgroundTaskResult[resultName]);
});

it('registers the task that it defined, with an interval in minutes', async () => {
  backgroundTask.defineTask(jest.fn());

  await backgroundTask.setEnabled(true);

  expect(registerTaskAsync).toHaveBeenCalledWith(jest.mocked(defineTask).mock.calls[0][0], { minimumInterval: 60 });
});
