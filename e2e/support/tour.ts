import { expect, type Page } from '@playwright/test';
import { LANGUAGES, THEME_NAMES, type Language } from '../../src/core/settings/settings';
import { auditLayout } from './layoutAudit';
import { createPreview, test, type Preview } from './preview';

const NO_INSETS = { left: 0, right: 0, bottom: 0 };
const WINDOWS = [
  { width: 640, height: 360, insets: NO_INSETS },
  { width: 844, height: 390, insets: { left: 47, right: 47, bottom: 21 } },
  { width: 1180, height: 820, insets: NO_INSETS },
];
const LARGE_FONT_SCALE = 1.3;
const SCREENSHOT_DIRECTORY = process.env.SCREENSHOT_DIRECTORY;

/** Audits the present state at every window size, and captures it if SCREENSHOT_DIRECTORY is set. */
export type InspectState = (stateName: string, options?: { isPhoneOnly: boolean }) => Promise<void>;

async function resizeWindow(preview: Preview, { width, height, insets }: (typeof WINDOWS)[number]) {
  const session = await preview.page.context().newCDPSession(preview.page);
  await session.send('Emulation.setSafeAreaInsetsOverride', { insets: { top: 0, ...insets } });
  await preview.page.setViewportSize({ width, height });
  // The safe-area provider learns of new insets from a CSS transition of 50 ms.
  await preview.page.waitForTimeout(120);
  await preview.flushUpdates();
  return session;
}

/** A browser has no system font scale. Icons and auto-fitted text do not follow it on a phone. */
async function setFontScale(page: Page, fontScale: number) {
  await page.evaluate((scale) => {
    for (const element of document.querySelectorAll<HTMLElement>('[dir="auto"]')) {
      const { fontFamily, position } = getComputedStyle(element);
      const isFixed = fontFamily.includes('ionicons') || position === 'absolute';
      if (!isFixed) element.style.zoom = scale === 1 ? '' : String(scale);
    }
  }, fontScale);
}

function createInspector(preview: Preview, language: Language, scalesFonts: boolean): InspectState {
  const { page } = preview;
  const setTheme = (theme: (typeof THEME_NAMES)[number]) =>
    page.evaluate((name) => etapaDev.services.settings.update({ theme: name }), theme);

  async function captureThemes(fileName: string) {
    for (const theme of language === 'en' ? THEME_NAMES.toReversed() : (['dark'] as const)) {
      await setTheme(theme);
      await page.screenshot({ path: `${SCREENSHOT_DIRECTORY}/${fileName}-${theme}.png` });
    }
  }

  return async (stateName, options) => {
    for (const window of WINDOWS.slice(0, options?.isPhoneOnly ? -1 : undefined).toReversed()) {
      const session = await resizeWindow(preview, window);
      const name = `${stateName}-${language}-${window.width}`;
      if (SCREENSHOT_DIRECTORY) await captureThemes(name);
      expect.soft(await page.evaluate(auditLayout, window.insets), name).toEqual([]);

      if (scalesFonts && window === WINDOWS[0]) {
        await setFontScale(page, LARGE_FONT_SCALE);
        await preview.flushUpdates();
        if (SCREENSHOT_DIRECTORY) {
          await page.screenshot({ path: `${SCREENSHOT_DIRECTORY}/${name}-large-text.png` });
        }
        expect.soft(await page.evaluate(auditLayout, window.insets), `${name} at 130%`).toEqual([]);
        await setFontScale(page, 1);
      }
      await session.detach();
    }
  };
}

/** Declares one test per language. `visitStates` calls `inspectState` in each state that it reaches. */
export function defineTour(
  title: string,
  visitStates: (preview: Preview, inspectState: InspectState) => Promise<void>,
  { scalesFonts = true } = {},
) {
  for (const language of LANGUAGES) {
    test(`${title} has no layout problem in language ${language}`, async ({ page }) => {
      const preview = createPreview(page, language);
      await visitStates(preview, createInspector(preview, language, scalesFonts));
    });
  }
}
