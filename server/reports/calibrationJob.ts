import type { JobDefinition, WorkerDependencies } from '../dependencies';

export function createCalibrationJob(_dependencies: WorkerDependencies): JobDefinition {
  return { tasks: { refreshCalibration: () => undefined }, hourlyTaskName: 'refreshCalibration', minuteOfHour: 0 };
}
