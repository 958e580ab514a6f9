import { screen } from '@testing-library/react-native';
import { EXPORT_FORMAT_NAMES } from '../../src/core/export/formats';
import type { Fix } from '../../src/core/gps/fix';
import { getControl, launchApp, pressControl, flushUpdates, type RunningApp } from '../support/app';
import { parseExport } from '../support/trips';
import { finishTrip, launchTripDetail, pressRow, saveText } from '../support/tripScreens';

const getPosition = ({ lon, lat, altM }: Fix) => [
  expect.closeTo(lon, 6),
  expect.closeTo(lat, 6),
  expect.closeTo(altM!, 0.9),
];

const parseSharedGpx = ({ platform }: RunningApp) =>
  parseExport('gpx', platform.exportFiles.sharedFiles[0]!.text);

/** Holds the query for the second page of points until the returned function is called. */
function blockSecondPage({ connection }: RunningApp) {
  let releasePage = () => {};
  const release = new Promise<void>((resolve) => (releasePage = resolve));
  const { getAll } = connection;
  jest.spyOn(connection, 'getAll').mockImplementation(async (sql, parameters) => {
    if (sql.includes('track_points') && parameters[1] === 1000) await release;
    return getAll(sql, parameters);
  });
  return releasePage;
}

test.each(EXPORT_FORMAT_NAMES)(
  'acceptance 10: a trip with 3 waypoints exports as %s',
  async (formatName) => {
    const app = await launchApp();
    await pressControl('Start');
    const fixes: Fix[] = [];
    for (let fixIndex = 0; fixIndex < 9; fixIndex++) {
      await app.driveWithoutSignal(20, 1);
      await app.emitFix(72);
      fixes.push(app.vehicle.createFix(Date.now(), 20));
      if (fixIndex % 3 === 2) await pressControl('Waypoint');
    }
    await finishTrip(app);
    await pressRow('waypoint-row', 1);
    await pressControl('Add text');
    await saveText('Waypoint 2', '"Ford" <left> & 🏁');
    await pressControl('Export');
    await pressControl(formatName.toUpperCase());
    await pressControl('Share file');

    const [file] = app.platform.exportFiles.sharedFiles;
    const { tracks, segments, waypoints } = parseExport(formatName, file!.text);
    expect(file!.fileName).toBe(`Trip 10 Jan 2027.${formatName}`);
    expect(tracks).toMatchObject([{ properties: { name: 'Trip 10 Jan 2027' } }]);
    expect(segments).toEqual([fixes.map(getPosition)]);
    expect(waypoints).toMatchObject(
      [fixes[2]!, fixes[5]!, fixes[8]!].map((fix) => ({
        position: getPosition(fix),
        time: new Date(fix.timestampMs).toISOString(),
      })),
    );
    expect(waypoints.map(({ text }) => text)).toEqual([undefined, '"Ford" <left> & 🏁', undefined]);
  },
);

test('every GPX track point has its time', async () => {
  const app = await launchTripDetail({ fixCount: 2 });
  await pressControl('Export');
  await pressControl('Share file');
  expect(parseSharedGpx(app).tracks[0]!.properties!.coordinateProperties.times).toEqual([
    '2027-01-09T10:00:00.000Z',
    '2027-01-09T10:00:01.000Z',
  ]);
});

test.each([
  ['Track', 0, 1],
  ['Waypoints', 1, 0],
])(
  'with %s off, the file has %d tracks and %d waypoints',
  async (label, trackCount, waypointCount) => {
    const app = await launchTripDetail({ waypointTexts: ['Ford'] });
    await pressControl('Export');
    await pressControl(label);
    await pressControl('Share file');
    const { tracks, waypoints } = parseSharedGpx(app);
    expect([tracks.length, waypoints.length]).toEqual([trackCount, waypointCount]);
  },
);

test('with nothing selected, the sheet says why it cannot share', async () => {
  await launchTripDetail();
  await pressControl('Export');
  await pressControl('Track');
  expect(getControl('Share file')).toBeDisabled();
  expect(screen.getByText('Turn on the track or the waypoints.')).toBeOnTheScreen();
});

test('a full disk shows a message that names it', async () => {
  const app = await launchTripDetail();
  app.platform.exportFiles.limitChunkCount(1);
  await pressControl('Export');
  await pressControl('Share file');
  expect(screen.getByText(/^Storage is full/)).toBeOnTheScreen();
});

test('a long export shows its progress', async () => {
  blockSecondPage(await launchTripDetail({ fixCount: 2500 }));
  await pressControl('Export');
  await pressControl('Share file');
  expect(screen.getByRole('progressbar')).toHaveAccessibilityValue({ now: 40 });
});

test('Cancel stops a long export, shares nothing and leaves no file', async () => {
  const app = await launchTripDetail({ fixCount: 2500 });
  const releasePage = blockSecondPage(app);
  await pressControl('Export');
  await pressControl('Share file');
  await pressControl('Cancel');
  releasePage();
  await flushUpdates();
  expect(app.platform.exportFiles).toMatchObject({ sharedFiles: [], chunksByFileName: new Map() });
  expect(getControl('Share file')).toBeEnabled();
});
