import { parseArgs } from 'node:util';
import { replayTrack, type ReplayOptions } from './replayTrack';
import { readStageFile } from './stageFile';
import { readTrackFile } from './trackFile';

const USAGE =
  'Usage: npm run --silent replay -- [--output-directory DIR] [--sample-interval-ms N]' +
  ' [--speed-table FILE --unit km|mi] TRACK.json...';

function parseSampleInterval(text: string | undefined): number | undefined {
  if (text === undefined) return undefined;
  if (!/^[1-9]\d*$/.test(text)) {
    throw new Error(`--sample-interval-ms must be a positive integer, got "${text}"`);
  }
  return Number(text);
}

async function runReplay(): Promise<void> {
  const { values, positionals: trackPaths } = parseArgs({
    allowPositionals: true,
    options: {
      'output-directory': { type: 'string' },
      'sample-interval-ms': { type: 'string' },
      'speed-table': { type: 'string' },
      unit: { type: 'string' },
    },
  });
  if (trackPaths.length === 0) throw new Error(USAGE);
  const tablePath = values['speed-table'];
  const options: ReplayOptions = {
    stage: tablePath === undefined ? undefined : readStageFile(tablePath, values.unit),
    outputDirectory: values['output-directory'],
    sampleIntervalMs: parseSampleInterval(values['sample-interval-ms']),
  };
  for (const path of trackPaths) {
    console.log(JSON.stringify(await replayTrack(readTrackFile(path), options)));
  }
}

runReplay().catch((error: unknown) => {
  console.error(error instanceof Error ? error.message : error);
  process.exitCode = 1;
});
