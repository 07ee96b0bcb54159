import { expect, test } from '@playwright/test';
import { openScreenState } from './screenState';
import { FLOW_STATES } from './states/flowStates';
import { HOME_STATES } from './states/homeStates';
import { TAB_STATES } from './states/tabStates';

/** Long enough for a spring to end and for map tiles to load. */
const SETTLE_MS = 600;

const PHONES = [
  { directory: 'screenshots', viewport: { width: 390, height: 844 }, insets: { top: 47, bottom: 24 }, hourCycle: 24 },
  {
    directory: 'screenshots/320',
    viewport: { width: 320, height: 640 },
    insets: { top: 20, bottom: 0 },
    hourCycle: 12,
  },
];

for (const { directory, viewport, insets, hourCycle } of PHONES) {
  for (const state of [...HOME_STATES, ...TAB_STATES, ...FLOW_STATES]) {
    test(`${state.name} at ${viewport.width} pt`, async ({ page, context }) => {
      await page.setViewportSize(viewport);
      const devTools = await context.newCDPSession(page);
      await devTools.send('Emulation.setSafeAreaInsetsOverride', { insets });
      await openScreenState(page, state, hourCycle);

      const text = page.getByText(state.expectedText).filter({ visible: true }).first();
      await expect(text).toBeVisible();
      if (state.scrollsToText) {
        await text.evaluate((element) => {
          element.style.scrollMarginTop = '130px';
          element.scrollIntoView();
        });
      }
      for (const colorScheme of ['light', 'dark'] as const) {
        await page.emulateMedia({ colorScheme });
        await page.waitForTimeout(SETTLE_MS);
        await page.screenshot({ path: `${directory}/${state.name}-${colorScheme}.png` });
      }
    });
  }
}
