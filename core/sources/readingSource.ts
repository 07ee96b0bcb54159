import type { Reading, ReadingLocation } from '../api/readingSchemas';

export interface ReadingSource {
  fetchReading: (location: ReadingLocation, signal?: AbortSignal) => Promise<Reading>;
}
