import { createAudioPlayer, setAudioModeAsync } from 'expo-audio';
import { createTonePlayer } from '../../src/platform/expo/expoTonePlayer';

const mockCalls: string[] = [];
jest.mock('expo-audio', () => ({
  setAudioModeAsync: jest.fn(async () => undefined),
  createAudioPlayer: jest.fn(() => ({
    seekTo: async (positionS: number) => void mockCalls.push(`seek to ${positionS}`),
    play: () => mockCalls.push('play'),
  })),
}));

beforeEach(() => {
  jest.clearAllMocks();
  mockCalls.length = 0;
});

test('the audio system is untouched until the first tone', () => {
  createTonePlayer();
  expect(setAudioModeAsync).not.toHaveBeenCalled();
  expect(createAudioPlayer).not.toHaveBeenCalled();
});

test('a tone mixes with other audio and plays in silent mode', async () => {
  await createTonePlayer()('reset');
  expect(setAudioModeAsync).toHaveBeenCalledWith({
    playsInSilentMode: true,
    interruptionMode: 'mixWithOthers',
  });
});

test('a repeated tone plays from its beginning', async () => {
  const playTone = createTonePlayer();
  await playTone('countdown');
  await playTone('countdown');
  expect(mockCalls).toEqual(['seek to 0', 'play', 'seek to 0', 'play']);
});

test('two simultaneous first tones create one player for each of the five tones', async () => {
  const playTone = createTonePlayer();
  await Promise.all([playTone('start'), playTone('speedChange')]);
  expect(createAudioPlayer).toHaveBeenCalledTimes(5);
});
