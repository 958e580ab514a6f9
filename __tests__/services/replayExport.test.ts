import { mkdtempSync, readdirSync, readFileSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { replayTrack } from '../../dev/replay/replayTrack';
import type { Track } from '../../dev/replay/trackFile';
import { generateFixes } from '../../dev/samples/simulatedTrip';
import { parseExport } from '../support/trips';

const fixes = [...generateFixes({ startedAtMs: Date.UTC(2027, 0, 10), fixCount: 10 })];
const TRACK: Track = { name: 'Serra', fixes, waypoints: [{ fixIndex: 4, note: 'Ford 🏁' }] };

let outputDirectory: string;
beforeEach(() => {
  outputDirectory = mkdtempSync(join(tmpdir(), 'etapa-replay-'));
});
afterEach(() => rmSync(outputDirectory, { recursive: true }));

test("a replayed track's waypoint is exported at its fix with its note", async () => {
  await replayTrack(TRACK, { outputDirectory });
  const text = readFileSync(join(outputDirectory, 'Serra.gpx'), 'utf8');
  expect(parseExport('gpx', text).waypoints).toMatchObject([
    { text: 'Ford 🏁', time: '2027-01-10T00:00:04.000Z' },
  ]);
});

test('two tracks with one name do not overwrite each other', async () => {
  await replayTrack(TRACK, { outputDirectory });
  await replayTrack(TRACK, { outputDirectory });
  expect(readdirSync(outputDirectory).sort()).toEqual([
    'Serra (2).gpx',
    'Serra (2).kml',
    'Serra.gpx',
    'Serra.kml',
  ]);
});

test('a waypoint with no current fix is an error that names its fixIndex', async () => {
  const track = { ...TRACK, fixes: fixes.map((fix) => ({ ...fix, accuracyM: 500 })) };
  await expect(replayTrack(track, { outputDirectory })).rejects.toThrow('fixIndex 4');
});
