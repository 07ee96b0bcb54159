import type { Page } from '@playwright/test';
import type { Board } from '../../core/api/boardSchemas';
import { readingQuerySchema } from '../../core/api/readingSchemas';
import type { Calibration } from '../../core/api/reportSchemas';
import { loadReading } from '../../core/forecast/loadReading';
import { formatIsoTime } from '../../core/time/durations';
import { createFakeForecast } from '../../dev/fakeForecast';
import { SCENARIO_PATH } from '../../dev/scenario';
import { NOW_MS } from '../support/locations';
import { createReadingFixture, type ReadingFixtureOptions } from '../support/readingFixtures';
import { createBoardFixture, createStorageRows, type StoredState } from '../support/stateFixtures';

type Reply<Body> = Body | 'error' | 'pending';

/** How to reach one state of one screen in the browser preview. Search and tiles come from the real API. */
export interface ScreenState extends StoredState {
  /** `<screen>-<state>` */
  name: string;
  url?: string;
  /** Text that is on screen once the state is reached. */
  expectedText: string | RegExp;
  nowMs?: number;
  isOffline?: boolean;
  storageOverrides?: Record<string, string>;
  readingReply?: Reply<ReadingFixtureOptions> | 'sample';
  boardReply?: Reply<Board>;
  calibrationReply?: Reply<Calibration>;
  interact?: (page: Page) => Promise<unknown>;
  /** The expected text is scrolled to the top of the screen. */
  scrollsToText?: boolean;
}

async function routeReply(page: Page, pathname: string, createReply: (url: URL) => unknown): Promise<void> {
  await page.route(
    (url) => url.pathname === pathname,
    async (route) => {
      const reply = await createReply(new URL(route.request().url()));
      if (reply !== 'pending') await route.fulfill(reply === 'error' ? { status: 502, json: {} } : { json: reply });
    },
  );
}

export async function openScreenState(page: Page, state: ScreenState, hourCycle: number): Promise<void> {
  const {
    url = '/',
    nowMs = NOW_MS,
    isOffline,
    readingReply = {},
    boardReply = createBoardFixture({ fetchedAt: formatIsoTime(nowMs) }),
    calibrationReply,
  } = state;
  const clockOffsetMs = nowMs - Date.now();
  await routeReply(page, SCENARIO_PATH, () => ({ clockOffsetMs, isOffline }));
  await routeReply(page, '/board', () => boardReply);
  await routeReply(page, '/reports', () => ({}));
  if (calibrationReply) await routeReply(page, '/calibration', () => calibrationReply);
  if (isOffline) await page.route('**/tiles/**', (route) => route.abort());
  await routeReply(page, '/readings', ({ searchParams }) => {
    const location = readingQuerySchema.parse(Object.fromEntries(searchParams));
    if (readingReply === 'sample') return loadReading({ source: createFakeForecast(), location, nowMs });
    return typeof readingReply === 'string'
      ? readingReply
      : createReadingFixture({ location, fetchedAtMs: nowMs, ...readingReply });
  });

  const rows = { ...createStorageRows(state), ...state.storageOverrides };
  await page.addInitScript((storageRows) => Object.assign(localStorage, storageRows), rows);
  await page.goto(`${url}${url.includes('?') ? '&' : '?'}hours=${hourCycle}`);
  await state.interact?.(page);
}

/** Returns an interaction that presses the last visible control with each text, in order. */
export function pressControls(...texts: string[]): (page: Page) => Promise<void> {
  return async (page) => {
    for (const text of texts) await page.getByText(text, { exact: true }).filter({ visible: true }).last().click();
  };
}

export async function swipeRowLeft(page: Page, name: string): Promise<void> {
  const row = page.getByRole('button', { name: new RegExp(`^${name}`) });
  await row.hover();
  const { x, y, height } = (await row.boundingBox())!;
  await page.mouse.down();
  await page.mouse.move(x, y + height / 2, { steps: 12 });
  await page.mouse.up();
}
