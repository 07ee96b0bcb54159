import type { Generated } from 'kysely';
import type { Mode } from '../../core/api/readingSchemas';

/** The value of one cell during one UTC hour. */
interface BoardValueRow {
  hourStart: Date;
  /** The cell's most populous town. */
  townId: number;
  mode: Mode;
  /** 0 unless a rainbow is possible, so a dry Conditions score is stored as 0. */
  value: number;
  fetchedAt: Date;
  /** Increases with every write, so that an API instance can detect a change without reading the rows. */
  revision: Generated<string>;
}

export interface BoardTables {
  boardValues: BoardValueRow;
}
