import { createAudioPlayer, setAudioModeAsync, type AudioPlayer } from 'expo-audio';
import type { Tone } from '../platform';

type Players = Record<Tone, AudioPlayer>;

/** Loads all tones together, so that the start tone is not delayed by its own loading. */
function createPlayers(): Players {
  // iOS would otherwise deactivate the audio session after each tone and cut off the next one.
  const options = { keepAudioSessionActive: true };
  return {
    countdown: createAudioPlayer(require('../../../assets/tones/countdown.wav'), options),
    start: createAudioPlayer(require('../../../assets/tones/start.wav'), options),
    reset: createAudioPlayer(require('../../../assets/tones/reset.wav'), options),
    signalLost: createAudioPlayer(require('../../../assets/tones/signalLost.wav'), options),
    speedChange: createAudioPlayer(require('../../../assets/tones/speedChange.wav'), options),
  };
}

/** Leaves the audio system untouched until the first tone. */
export function createTonePlayer(): (tone: Tone) => Promise<void> {
  let players: Players | null = null;
  return async (tone) => {
    if (!players) {
      await setAudioModeAsync({ playsInSilentMode: true, interruptionMode: 'mixWithOthers' });
    }
    players ??= createPlayers();
    // A player stays at the end of its tone. iOS seeks inexactly unless both tolerances are 0.
    await players[tone].seekTo(0, 0, 0);
    players[tone].play();
  };
}
