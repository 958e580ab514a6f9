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

async function finishTrip({ press }: Preview) {
  await press('Menu');
  await press('Finish trip');
  await press('Finish trip');
}

test('a regularity day: calibration, an armed start, a wrong turn and the review', async ({
  page,
}) => {
  const preview = createPreview(page);
  const { press, typeOnKeypad } = preview;
  await preview.open({ isFirstLaunch: true });
  await press('Allow location');

  await test.step('calibrate over an official 1.020 km', async () => {
    await preview.openScreen('calibration');
    await press('Start measuring');
    await preview.drive(1000, 180);
    await press('Stop measuring');
    await typeOnKeypad('1.02');
    await press('Save');
  });

  await test.step('type the speed table and arm it for the next minute', async () => {
    await preview.openScreen('stages');
    await press('New stage');
    for (const cellText of ['0.51', '51', '1.53']) {
      await typeOnKeypad(cellText);
      await press('Next');
    }
    await typeOnKeypad('36.72');
    await press('Start stage');
    await press('Zero and arm');
    await expect(page.getByTestId('stage-countdown')).toHaveText(/^−0:\d\d$/);
  });

  await test.step('leave on the minute and hold the first average', async () => {
    await preview.wait(
      await page.evaluate(() => -etapaDev.services.stores.readings.getState().stage!.elapsedMs),
    );
    await preview.depart(700, 50);
    await preview.wait(30_000);
    const seconds = await page.getByTestId('deviation-seconds').innerText();
    // The simulated car moves in steps of one second, so it can leave up to a second early.
    expect(Math.abs(parseFloat(seconds.replace('−', '-')))).toBeLessThanOrEqual(1);
    await preview.wait(23_000);
  });

  await test.step('retrace a wrong turn of 200 m in Reverse', async () => {
    await preview.pressTile('total-tile');
    await press('Reverse');
    await preview.drive(200);
    await preview.pressTile('partial-tile');
    await expectCounters(page, '0.51', '0.51');
    await expect(page.getByTestId('deviation-status')).toHaveText('Behind');
  });

  await test.step('complete the stage and review it', async () => {
    await preview.drive(1010, 60);
    await expect(page.getByText('Stage complete')).toBeVisible();
    await press('End stage');
    await finishTrip(preview);
    await expect(page.getByTestId('summary-distance')).toHaveText('1.95 km');
    await press('Review Stage 1');
    await expect(page.getByTestId('review-worst')).toHaveText(/0\.5\d KM.*−2\d\.\d s$/);
  });
});

test('a roadbook day: 40 notes with a remote, a tunnel and a correction', async ({ page }) => {
  const preview = createPreview(page);
  const { press } = preview;
  await preview.open();
  await preview.openScreen('settings');
  await press('Rally');
  await press('Note + resets the partial');
  await press('Back');
  await press('Start');

  async function driveNotes(noteCount: number) {
    for (let noteIndex = 0; noteIndex < noteCount; noteIndex++) {
      await preview.drive(100, 120);
      await expect(page.getByTestId('partial-value')).toHaveText('0.10');
      await page.keyboard.press('ArrowRight');
    }
  }

  await driveNotes(20);
  await expectCounters(page, '2.00', '0.00');

  await test.step('a tunnel of 700 m and 70 s', async () => {
    await preview.pressDevControl('Dropped');
    await preview.drive(700, 36);
    await expect(page.getByText('No fix')).toBeVisible();
    await preview.pressDevControl('Good');
    await preview.wait(2000);
    await press(/^\+0\.\d\d km$/);
  });

  await test.step('set Total to the roadbook, since the tunnel bends', async () => {
    await preview.pressTile('total-tile');
    await preview.typeOnKeypad('2.7');
    await press('Set');
    await press('Next note');
  });

  await driveNotes(19);
  await expectCounters(page, '4.60', '0.00');
  await expect(page.getByTestId('note-value')).toHaveText('40');
});

test('a touring day: a pause, a crash, waypoints and an export', async ({ page }) => {
  const preview = createPreview(page);
  const { press } = preview;
  await preview.open();
  await press('Start');
  await preview.drive(800);
  await press('Waypoint');

  await test.step('a detour while paused', async () => {
    await press('Pause');
    await preview.drive(300);
    await press('Resume');
    await preview.drive(700);
    await press('Waypoint');
  });

  await test.step('the app is killed', async () => {
    await preview.restart();
    await expect(page.getByText('Trip recovered')).toBeVisible();
    await expectCounters(page, '1.50', '1.50');
    await press('Resume');
    await preview.drive(500);
    await press('Waypoint');
  });

  await finishTrip(preview);
  await press('Rename');
  await page.getByRole('textbox').fill('Gerês & back');
  await press('Save');
  await press('Export');
  const [download] = await Promise.all([page.waitForEvent('download'), press('Share file')]);

  const xml = await readFile(await download.path(), 'utf8');
  const { features } = gpx(new DOMParser().parseFromString(xml, 'text/xml'));
  expect(features).toMatchObject([
    { properties: { name: 'Gerês & back' }, geometry: { coordinates: { length: 3 } } },
    ...Array(3).fill({ geometry: { type: 'Point' } }),
  ]);
});
