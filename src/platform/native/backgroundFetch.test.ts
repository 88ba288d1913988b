import BackgroundFetch from 'react-native-background-fetch';

import {registerHeadlessFetch, startBackgroundFetch} from './backgroundFetch';

jest.mock('react-native-background-fetch', () => ({
  configure: jest.fn(),
  finish: jest.fn(),
  registerHeadlessTask: jest.fn(),
}));

function runHeadlessTask(handler, timeout = false) {
  registerHeadlessFetch(handler);
  const [task] = BackgroundFetch.registerHeadlessTask.mock.lastCall;
  return task({taskId: 'task', timeout});
}

beforeEach(() => jest.clearAllMocks());

test('keeps fetching after the app closes or the device restarts', async () => {
  await startBackgroundFetch(jest.fn());

  expect(BackgroundFetch.configure.mock.lastCall[0]).toMatchObject({
    stopOnTerminate: false,
    startOnBoot: true,
    enableHeadless: true,
  });
});

test('finishes the task only after the handler', async () => {
  let finishCountDuringHandler;

  await runHeadlessTask(async () => {
    await Promise.resolve();
    finishCountDuringHandler = BackgroundFetch.finish.mock.calls.length;
  });

  expect(finishCountDuringHandler).toBe(0);
  expect(BackgroundFetch.finish).toHaveBeenCalledWith('task');
});

test('finishes the task when the handler fails', async () => {
  jest.spyOn(console, 'warn').mockImplementation(() => {});

  await runHeadlessTask(() => Promise.reject(new Error('Offline')));

  expect(BackgroundFetch.finish).toHaveBeenCalledWith('task');
});

test('does not run the handler for a timeout event', async () => {
  const handler = jest.fn();

  await runHeadlessTask(handler, true);

  expect(handler).not.toHaveBeenCalled();
});
