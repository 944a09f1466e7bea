import BackgroundFetch from 'react-native-background-fetch';
import {
  backgroundTasks,
  registerHeadlessTask,
} from '../../../src/services/platform/native/backgroundTasks';

jest.mock('react-native-background-fetch', () => ({
  STATUS_DENIED: 1,
  STATUS_AVAILABLE: 2,
  status: jest.fn(async () => 2),
  configure: jest.fn(),
  finish: jest.fn(),
  registerHeadlessTask: jest.fn(),
}));

beforeEach(() => {
  jest.clearAllMocks();
});

function runHeadlessTask(task: () => Promise<void>, {timeout = false} = {}) {
  registerHeadlessTask(task);
  const handleEvent = jest.mocked(BackgroundFetch.registerHeadlessTask).mock.lastCall?.[0];
  return handleEvent?.({taskId: 'task-1', timeout});
}

test('runs the scheduled task when the system sends an event', async () => {
  const task = jest.fn();
  await backgroundTasks.scheduleTask(task);

  await jest.mocked(BackgroundFetch.configure).mock.lastCall?.[1]('task-1');

  expect(task).toHaveBeenCalledTimes(1);
});

test('schedules nothing when background refresh is turned off', async () => {
  jest.mocked(BackgroundFetch.status).mockResolvedValueOnce(BackgroundFetch.STATUS_DENIED);

  await backgroundTasks.scheduleTask(jest.fn());

  expect(BackgroundFetch.configure).not.toHaveBeenCalled();
});

test('finishes a task that fails', async () => {
  await expect(runHeadlessTask(() => Promise.reject(new Error('Failed')))).rejects.toThrow(
    'Failed',
  );

  expect(BackgroundFetch.finish).toHaveBeenCalledWith('task-1');
});

test('finishes a timeout event without running the task again', async () => {
  const task = jest.fn();

  await runHeadlessTask(task, {timeout: true});

  expect(task).not.toHaveBeenCalled();
  expect(BackgroundFetch.finish).toHaveBeenCalledWith('task-1');
});
