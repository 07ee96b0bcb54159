import type { JobDefinition, WorkerDependencies } from '../dependencies';

export function createAlertJob(_dependencies: WorkerDependencies): JobDefinition {
  return { tasks: { refreshAlert: () => undefined }, hourlyTaskName: 'refreshAlert', minuteOfHour: 0 };
}
