import { test as baseTest, expect, type Page } from '@playwright/test';
import type { FakeLocationSource } from '../../dev/fakes/fakeLocationSource';
import type { Simulator } from '../../dev/simulation/simulator';
import type { Language, Settings } from '../../src/core/settings/settings';
import { createI18n } from '../../src/i18n/createI18n';
import type { Services } from '../../src/services/createServices';

declare global {
  /** Set by the dev entry. Available inside `page.evaluate`. */
  var etapaDev: { services: Services; simulator: Simulator; location: FakeLocationSource };
}

const START_TIME = new Date('2027-01-10T10:00:00Z');
const BUNDLE_TIMEOUT_MS = 200_000;

export interface OpenOptions {
  settings?: Partial<Settings>;
  isFirstLaunch?: boolean;
}

/** The browser preview, on a clock that moves only when the test advances it. */
export function createPreview(page: Page, language: Language = 'en') {
  const i18n = createI18n(language);

  /** Runs timers in small steps, so that SQLite's worker and React keep up. */
  async function advanceTime(durationMs: number) {
    for (let remainingMs = durationMs; remainingMs > 0; remainingMs -= 5000) {
      await page.clock.runFor(Math.min(remainingMs, 5000));
    }
  }

  /** Lets layout, queries and the animation frames that follow them finish. */
  async function flushUpdates() {
    for (let round = 0; round < 3; round++) {
      await page.evaluate(() => etapaDev.services.database.read(async () => undefined));
      await page.clock.runFor(20);
      await page.waitForTimeout(25);
    }
  }

  async function waitUntilReady() {
    await page.addStyleTag({ content: '[data-testid="dev-panel"] { visibility: hidden; }' });
    await expect(page.getByRole('button').first()).toBeVisible({ timeout: BUNDLE_TIMEOUT_MS });
    await page.clock.pauseAt((await page.evaluate(() => Date.now())) + 1000);
    await flushUpdates();
  }

  /** The visible control with this label. In an open dialog, the dialog's own comes first. */
  const getControl = (label: string | RegExp) =>
    page.getByLabel(label, { exact: true }).filter({ visible: true }).last();

  async function pressControl(label: string | RegExp) {
    await getControl(label).click();
    await flushUpdates();
  }

  return {
    page,
    t: i18n.t,
    advanceTime,
    flushUpdates,
    getControl,
    pressControl,

    async openApp({ settings, isFirstLaunch = false }: OpenOptions = {}) {
      await page.clock.install({ time: START_TIME });
      await page.addInitScript(
        (items) => {
          if (localStorage.length > 0) return;
          for (const [key, value] of Object.entries(items)) localStorage.setItem(key, value);
        },
        {
          settings: JSON.stringify({ language, ...settings }),
          ...(!isFirstLaunch && { 'dev.isPermissionGranted': 'true' }),
        },
      );
      await page.goto('/', { timeout: BUNDLE_TIMEOUT_MS });
      await waitUntilReady();
      await page.evaluate(() => etapaDev.simulator.store.setState({ motion: 'parked' }));
    },

    /** Ends the app without warning and launches it again. */
    async restartApp() {
      await flushUpdates();
      await page.clock.resume();
      await page.reload();
      await waitUntilReady();
      await page.evaluate(() => etapaDev.simulator.store.setState({ motion: 'parked' }));
    },

    async pressTile(testId: string) {
      await page.getByTestId(testId).click();
      await flushUpdates();
    },

    async openScreen(name: 'trips' | 'stages' | 'calibration' | 'settings') {
      await pressControl(i18n.t('dashboard.menu'));
      await pressControl(i18n.t(`common.screen.${name}`));
    },

    async typeOnKeypad(text: string) {
      for (const key of text) {
        await page.getByTestId(`key-${key}`).filter({ visible: true }).last().click();
      }
      await flushUpdates();
    },

    /** Starts the car on exactly `distanceM`. It moves as the test waits. */
    async startDriving(distanceM: number, speedKmh: number) {
      await page.evaluate(
        (route) => {
          etapaDev.simulator.store.setState({ speedKmh: route.speedKmh });
          etapaDev.simulator.driveExactly(route.distanceM);
        },
        { distanceM, speedKmh },
      );
    },

    /** Covers exactly `distanceM` from a standstill to a standstill. */
    async driveDistance(distanceM: number, speedKmh = 90) {
      await advanceTime(1000);
      await this.startDriving(distanceM, speedKmh);
      await advanceTime(Math.ceil((3.6 * distanceM) / speedKmh + 2) * 1000);
      await flushUpdates();
    },

    /** Clicks a button of the dev panel. */
    async pressDevControl(label: string) {
      const tab = page.getByLabel('Dev panel');
      await tab.dispatchEvent('click');
      await page.getByTestId('dev-panel').getByLabel(label, { exact: true }).dispatchEvent('click');
      await expect(page.getByText(/^Adding /)).toHaveCount(0, { timeout: BUNDLE_TIMEOUT_MS });
      await tab.dispatchEvent('click');
      await flushUpdates();
    },
  };
}

export type Preview = ReturnType<typeof createPreview>;

/** Every test fails on a console error or an uncaught exception. */
export const test = baseTest.extend({
  page: async ({ page }, runTest) => {
    const errors: string[] = [];
    page.on('pageerror', (error) => errors.push(error.message));
    page.on('console', (message) => message.type() === 'error' && errors.push(message.text()));
    await runTest(page);
    expect(errors).toEqual([]);
  },
});
