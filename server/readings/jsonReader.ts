import { setImmediate as waitForNextTurn } from 'node:timers/promises';
import pLimit from 'p-limit';

/** An ensemble body is about 800 kB. Further replies wait in their sockets, which bounds memory under a burst. */
const MAX_CONCURRENT_BODY_COUNT = 16;

export type ReadJson = (response: Response) => Promise<unknown>;

/** Parses one body per turn of the event loop, so that a burst does not block cached readings and new connections. */
export function createJsonReader(): ReadJson {
  const limitReads = pLimit(MAX_CONCURRENT_BODY_COUNT);
  const limitParses = pLimit(1);
  return (response) =>
    limitReads(async (): Promise<unknown> => {
      const text = await response.text();
      await limitParses(() => waitForNextTurn());
      return JSON.parse(text);
    });
}
