import type { JobDefinition, WorkerDependencies } from '../dependencies';
import { refreshCalibration } from './calibration';

export function createCalibrationJob({ database, getNowMs }: WorkerDependencies): JobDefinition {
  return {
    tasks: { refreshCalibration: () => refreshCalibration(database, getNowMs()) },
    hourlyTaskName: 'refreshCalibration',
    minuteOfHour: 40,
  };
}
