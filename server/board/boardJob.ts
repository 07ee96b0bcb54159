import type { JobDefinition, WorkerDependencies } from '../dependencies';

export function createBoardJob(_dependencies: WorkerDependencies): JobDefinition {
  return { tasks: { refreshBoard: () => undefined }, hourlyTaskName: 'refreshBoard', minuteOfHour: 0 };
}
