import type { Board } from '../api/boardSchemas';

export interface BoardSource {
  fetchBoard: (signal?: AbortSignal) => Promise<Board>;
}
