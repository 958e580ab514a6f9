import { chromium } from '@playwright/test';
import playwrightConfig from '../playwright.config';
import { THEME_COLORS } from '../src/theme';

const OUTPUT_DIRECTORY = 'assets/images';
const { accent, background, text } = THEME_COLORS.dark;

interface IconOptions {
  sizePx: number;
  /** 1 makes the mark about two thirds as wide as the image. */
  markScale: number;
  isMonochrome?: boolean;
  hasBackground?: boolean;
}

const ICONS: Record<string, IconOptions> = {
  icon: { sizePx: 1024, markScale: 1, hasBackground: true },
  // A launcher may crop an adaptive icon to the central circle of 66/108 of its width.
  'adaptive-foreground': { sizePx: 1024, markScale: 0.66 },
  'adaptive-monochrome': { sizePx: 1024, markScale: 0.66, isMonochrome: true },
  notification: { sizePx: 96, markScale: 1.35, isMonochrome: true },
  // Android crops the splash image to a circle too.
  splash: { sizePx: 1024, markScale: 1 },
};

/** A roadbook's tulip diagram: from the ball, through a junction, along the arrow. */
function drawIcon({ sizePx, markScale, isMonochrome, hasBackground }: IconOptions): string {
  const routeColor = isMonochrome ? text : accent;
  return `
    <svg width="${sizePx}" height="${sizePx}" viewBox="-50 -50 100 100" style="display: block">
      ${hasBackground ? `<rect x="-50" y="-50" width="100" height="100" fill="${background}" />` : ''}
      <g transform="scale(${markScale})" stroke-linecap="round" stroke-linejoin="round">
        <path d="M-10 0V-30M-10 2H-30" fill="none" stroke="${text}" stroke-width="5" opacity="0.35" />
        <path d="M-10 12V2Q-10 -13 5 -13H26M15 -26L28 -13L15 0" fill="none" stroke="${routeColor}" stroke-width="8.5" />
        <circle cx="-10" cy="22" r="8" fill="none" stroke="${text}" stroke-width="5.5" />
      </g>
    </svg>`;
}

async function writeIcons(): Promise<void> {
  const browser = await chromium.launch(playwrightConfig.use?.launchOptions);
  const page = await browser.newPage({ viewport: { width: 1100, height: 1100 } });
  for (const [name, options] of Object.entries(ICONS)) {
    await page.setContent(drawIcon(options));
    await page.locator('svg').screenshot({
      path: `${OUTPUT_DIRECTORY}/${name}.png`,
      omitBackground: !options.hasBackground,
    });
  }
  await browser.close();
}

void writeIcons();
