import { expect, it, onTestFinished, vi } from 'vitest';
import { createTemporaryDatabase } from '../../../dev/databases';
import { createWorkerContext, waitUntil } from './workerContext';

async function createContext(locationCount: number) {
  const testDatabase = await createTemporaryDatabase();
  onTestFinished(testDatabase.dropDatabase);
  const context = await createWorkerContext(testDatabase);
  await context.subscribeToLocations(locationCount);
  return context;
}

it('fetches each location once when two workers start together', async () => {
  const { client, forecastSource, startTestWorker, listJobTasks } = await createContext(20);
  const fetchEnsemble = vi.spyOn(forecastSource, 'fetchEnsemble');

  await Promise.all([startTestWorker(), startTestWorker()]);

  await waitUntil(async () => expect(await listJobTasks('all')).toEqual([]));
  expect(await client.getForecasts()).toHaveLength(20);
  expect(fetchEnsemble).toHaveBeenCalledTimes(20);
});

it('skips a location that another worker is fetching', async () => {
  const { succeededTasks, startTestWorker, pauseEnsembleRequests } = await createContext(1);
  const { fetchEnsemble, resumeRequests } = pauseEnsembleRequests();
  await startTestWorker();
  await waitUntil(() => expect(fetchEnsemble).toHaveBeenCalled());

  await startTestWorker();
  await waitUntil(() => expect(succeededTasks).toContain('refreshAlertLocation'));
  resumeRequests();

  expect(fetchEnsemble).toHaveBeenCalledTimes(1);
});

it('gives the next free job slot to the board while locations are waiting', async () => {
  const { startedTasks, startTestWorker, pauseEnsembleRequests } = await createContext(20);
  const { fetchEnsemble, resumeOneRequest, resumeRequests } = pauseEnsembleRequests();
  const worker = await startTestWorker();
  await waitUntil(() => expect(fetchEnsemble).toHaveBeenCalledTimes(8));
  const nextTaskIndex = startedTasks.length;
  await worker.addJob('refreshBoard', {});

  resumeOneRequest();
  await waitUntil(() => expect(startedTasks[nextTaskIndex]).toBeDefined());
  resumeRequests();

  expect(startedTasks[nextTaskIndex]).toBe('refreshBoard');
});
