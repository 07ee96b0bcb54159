import type { TaskList } from 'graphile-worker';
import type { ForecastSource } from '../core/sources/forecastSource';
import type { Database } from './database/connectDatabase';
import type { Logger } from './logger';
import type { ReadingCache } from './readings/readingCache';
import type { ApiSettings, WorkerSettings } from './settings';

interface CommonDependencies {
  database: Database;
  forecastSource: ForecastSource;
  getNowMs: () => number;
  logger: Logger;
}

export interface ServerDependencies extends CommonDependencies {
  settings: ApiSettings;
  readingCache: ReadingCache;
}

export interface WorkerDependencies extends CommonDependencies {
  settings: WorkerSettings;
}

/** One feature's background work. */
export interface JobDefinition {
  tasks: TaskList;
  /** The task in `tasks` that runs when a worker starts, and then every hour. */
  hourlyTaskName: string;
  minuteOfHour: number;
}
