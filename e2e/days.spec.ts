import { readFile } from 'node:fs/promises';
import { expect, type Page } from '@playwright/test';
import { gpx } from '@tmcw/togeojson';
import { DOMParser } from '@xmldom/xmldom';
import { createPreview, test, type Preview } from './support/preview';

test.describe.configure({ timeout: 600_000 });

async function expectCounters(page: Page, expectedTotal: string, expectedPartial: string) {
  await expect(page.getByTestId('total-value')).toHaveText(expectedTotal);
  await expect(page.getByTestId('partial-value')).toHaveText(expectedPartial);
}

async function finishTrip({ pressControl }: Preview) {
  await pressControl('Menu');
  await pressControl('Finish trip');
  await pressControl('Finish trip');
}

test('a regularity day: calibration, an armed start, a wrong turn and the review', async ({
  page,
}) => {
  const preview = createPreview(page);
  const { pressControl, typeOnKeypad } = preview;
  await preview.openApp({ isFirstLaunch: true });
  await pressControl('Allow location');

  await test.step('calibrate over an official 1.020 km', async () => {
    await preview.openScreen('calibration');
    await pressControl('Start measuring');
    await preview.driveDistance(1000, 180);
    await pressControl('Stop measuring');
    await typeOnKeypad('1.02');
    await pressControl('Save');
  });

  await test.step('type the speed table and arm it for the next minute', async () => {
    await preview.openScreen('stages');
    await pressControl('New stage');
    for (const cellText of ['0.51', '51', '1.53']) {
      await typeOnKeypad(cellText);
      await pressControl('Next');
    }
    await typeOnKeypad('36.72');
    await pressControl('Start stage');
    await pressControl('Zero and arm');
    await expect(page.getByTestId('stage-countdown')).toHaveText(/^−0:\d\d$/);
  });

  await test.step('leave on the minute and hold the first average', async () => {
    await preview.advanceTime(
      await page.evaluate(() => -etapaDev.services.stores.readings.getState().stage!.elapsedMs),
    );
    await preview.startDriving(700, 50);
    await preview.advanceTime(30_000);
    const seconds = await page.getByTestId('deviation-seconds').innerText();
    // The simulated car moves in steps of one second, so it can leave up to a second early.
    expect(Math.abs(parseFloat(seconds.replace('−', '-')))).toBeLessThanOrEqual(1);
    await preview.advanceTime(23_000);
  });

  await test.step('retrace a wrong turn of 200 m in Reverse', async () => {
    await preview.pressTile('total-tile');
    await pressControl('Reverse');
    await preview.driveDistance(200);
    await preview.pressTile('partial-tile');
    await expectCounters(page, '0.51', '0.51');
    await expect(page.getByTestId('deviation-status')).toHaveText('Behind');
  });

  await test.step('complete the stage and review it', async () => {
    await preview.driveDistance(1010, 60);
    await expect(page.getByText('Stage complete')).toBeVisible();
    await pressControl('End stage');
    await finishTrip(preview);
    await expect(page.getByTestId('summary-distance')).toHaveText('1.95 km');
    await pressControl('Review Stage 1');
    await expect(page.getByTestId('review-worst')).toHaveText(/0\.5\d KM.*−2\d\.\d s$/);
  });
});

test('a roadbook day: 40 notes with a remote, a tunnel and a correction', async ({ page }) => {
  const preview = createPreview(page);
  const { pressControl } = preview;
  await preview.openApp();
  await preview.openScreen('settings');
  await pressControl('Rally');
  await pressControl('Note + resets the partial');
  await pressControl('Back');
  await pressControl('Start');

  async function driveNotes(noteCount: number) {
    for (let noteIndex = 0; noteIndex < noteCount; noteIndex++) {
      await preview.driveDistance(100, 120);
      await expect(page.getByTestId('partial-value')).toHaveText('0.10');
      await page.keyboard.press('ArrowRight');
    }
  }

  await driveNotes(20);
  await expectCounters(page, '2.00', '0.00');

  await test.step('a tunnel of 700 m and 70 s', async () => {
    await preview.pressDevControl('Dropped');
    await preview.driveDistance(700, 36);
    await expect(page.getByText('No fix')).toBeVisible();
    await preview.pressDevControl('Good');
    await preview.advanceTime(2000);
    await pressControl(/^\+0\.\d\d km$/);
  });

  await test.step('set Total to the roadbook, since the tunnel bends', async () => {
    await preview.pressTile('total-tile');
    await preview.typeOnKeypad('2.7');
    await pressControl('Set');
    await pressControl('Next note');
  });

  await driveNotes(19);
  await expectCounters(page, '4.60', '0.00');
  await expect(page.getByTestId('note-value')).toHaveText('40');
});

test('a touring day: a pause, a crash, waypoints and an export', async ({ page }) => {
  const preview = createPreview(page);
  const { pressControl } = preview;
  await preview.openApp();
  await pressControl('Start');
  await preview.driveDistance(800);
  await pressControl('Waypoint');

  await test.step('a detour while paused', async () => {
    await pressControl('Pause');
    await preview.driveDistance(300);
    await pressControl('Resume');
    await preview.driveDistance(700);
    await pressControl('Waypoint');
  });

  await test.step('the app is killed', async () => {
    await preview.restartApp();
    await expect(page.getByText('Trip recovered')).toBeVisible();
    await expectCounters(page, '1.50', '1.50');
    await pressControl('Resume');
    await preview.driveDistance(500);
    await pressControl('Waypoint');
  });

  await finishTrip(preview);
  await pressControl('Rename');
  await page.getByRole('textbox').fill('Gerês & back');
  await pressControl('Save');
  await pressControl('Export');
  const [download] = await Promise.all([page.waitForEvent('download'), pressControl('Share file')]);

  const xml = await readFile(await download.path(), 'utf8');
  const { features } = gpx(new DOMParser().parseFromString(xml, 'text/xml'));
  expect(features).toMatchObject([
    { properties: { name: 'Gerês & back' }, geometry: { coordinates: { length: 3 } } },
    ...Array(3).fill({ geometry: { type: 'Point' } }),
  ]);
});
