import { writeFileSync } from 'node:fs';
import type { Tone } from '../src/platform/platform';

const OUTPUT_DIRECTORY = 'assets/tones';
const SAMPLE_RATE_HZ = 22_050;
const BYTES_PER_SAMPLE = 2;
const HEADER_BYTE_COUNT = 44;
const PEAK_AMPLITUDE = 0.85 * 2 ** 15;
/** A note that starts or ends abruptly clicks. */
const FADE_MS = 6;

/** A frequency of 0 is a rest. */
type Note = [frequencyHz: number, durationMs: number];

/** Each tone has its own rhythm, and lies above engine noise and inside an intercom's voice band. */
const NOTES: Record<Tone, Note[]> = {
  countdown: [[1000, 120]],
  start: [[2000, 600]],
  reset: [
    [1320, 60],
    [1760, 110],
  ],
  signalLost: [
    [988, 170],
    [784, 170],
    [587, 320],
  ],
  speedChange: [
    [1568, 70],
    [0, 50],
    [1568, 70],
    [0, 50],
    [1568, 70],
  ],
};

function synthesizeNote([frequencyHz, durationMs]: Note): number[] {
  return Array.from({ length: Math.round((SAMPLE_RATE_HZ * durationMs) / 1000) }, (_, index) => {
    const timeMs = (1000 * index) / SAMPLE_RATE_HZ;
    const gain = Math.min(1, timeMs / FADE_MS, (durationMs - timeMs) / FADE_MS);
    return PEAK_AMPLITUDE * gain * Math.sin((2 * Math.PI * frequencyHz * timeMs) / 1000);
  });
}

/** Mono 16-bit PCM. */
function encodeWav(samples: number[]): Buffer {
  const dataByteCount = samples.length * BYTES_PER_SAMPLE;
  const wav = Buffer.alloc(HEADER_BYTE_COUNT + dataByteCount);
  wav.write('RIFF', 0);
  wav.writeUInt32LE(wav.length - 8, 4);
  wav.write('WAVEfmt ', 8);
  wav.writeUInt32LE(16, 16); // Size of the format chunk
  wav.writeUInt16LE(1, 20); // PCM
  wav.writeUInt16LE(1, 22); // Channel count
  wav.writeUInt32LE(SAMPLE_RATE_HZ, 24);
  wav.writeUInt32LE(SAMPLE_RATE_HZ * BYTES_PER_SAMPLE, 28);
  wav.writeUInt16LE(BYTES_PER_SAMPLE, 32);
  wav.writeUInt16LE(8 * BYTES_PER_SAMPLE, 34);
  wav.write('data', 36);
  wav.writeUInt32LE(dataByteCount, 40);
  samples.forEach((sample, index) =>
    wav.writeInt16LE(Math.round(sample), HEADER_BYTE_COUNT + index * BYTES_PER_SAMPLE),
  );
  return wav;
}

for (const [tone, notes] of Object.entries(NOTES)) {
  writeFileSync(`${OUTPUT_DIRECTORY}/${tone}.wav`, encodeWav(notes.flatMap(synthesizeNote)));
}
