import { NO_FIX_TIMEOUT_MS } from '../../core/gps/receiver';
import { getStageStartMs } from '../../core/regularity/stageRun';
import type { Tone } from '../../platform/platform';
import type { Readings, Session } from '../../store/stores';
import type { ServiceContext } from '../context';
import { createTimeout } from '../timeout';

const COUNTDOWN_SECONDS = [5, 4, 3, 2, 1, 0];
/** A timeout that fires later than this, as after sleep, would announce the wrong second. */
const MAX_TONE_DELAY_MS = 500;

export interface ToneService {
  /** Plays `tone` if alert tones are enabled. */
  playAlert(tone: Tone): void;
  dispose(): void;
}

/** Has its own timeouts, so tones also sound while another screen covers the dashboard. */
export function createToneService({ platform, stores }: ServiceContext): ToneService {
  const countdownTimeout = createTimeout();
  const signalTimeout = createTimeout();

  function playTone(tone: Tone): void {
    platform.playTone(tone).catch(platform.logError);
  }

  function playAlert(tone: Tone): void {
    if (stores.settings.getState().areAlertTonesEnabled) playTone(tone);
  }

  /** The start-time stopwatch's start and the stage's, on the phone's clock. */
  function listStartsMs(): number[] {
    const { rallyClockOffsetMs } = stores.settings.getState();
    const { startTimeMs } = stores.timers.getState();
    const { stageRun } = stores.session.getState().trip;
    return [
      ...(startTimeMs === null ? [] : [startTimeMs - rallyClockOffsetMs]),
      ...(stageRun ? [getStageStartMs(stageRun, rallyClockOffsetMs)] : []),
    ];
  }

  function scheduleCountdown(afterMs = platform.getNowMs()): void {
    const [next] = listStartsMs()
      .flatMap((startMs) =>
        COUNTDOWN_SECONDS.map((secondCount) => ({
          secondCount,
          atMs: startMs - secondCount * 1000,
        })),
      )
      .filter(({ atMs }) => atMs > afterMs)
      .sort((first, second) => first.atMs - second.atMs);
    if (!next) return countdownTimeout.cancel();

    countdownTimeout.schedule(() => {
      const nowMs = platform.getNowMs();
      if (nowMs - next.atMs <= MAX_TONE_DELAY_MS) {
        playAlert(next.secondCount === 0 ? 'start' : 'countdown');
      }
      scheduleCountdown(Math.max(nowMs, next.atMs));
    }, next.atMs - platform.getNowMs());
  }

  function handleSessionChange({ trip, receiver }: Session, previous: Session): void {
    if (trip.stageRun?.start !== previous.trip.stageRun?.start) scheduleCountdown();
    if (trip.status !== 'recording' || !stores.settings.getState().areAlertTonesEnabled) {
      signalTimeout.cancel();
    } else if (receiver.lastAcceptedAtMs !== previous.receiver.lastAcceptedAtMs) {
      signalTimeout.schedule(announceSignalLoss, NO_FIX_TIMEOUT_MS);
    }
  }

  function announceSignalLoss(): void {
    // In the background, fixes can arrive in batches more than NO_FIX_TIMEOUT_MS apart.
    if (platform.lifecycle.getState() !== 'background') playAlert('signalLost');
  }

  function handleReadingsChange({ stage }: Readings, { stage: previous }: Readings): void {
    const hasSpeedChanged =
      stage?.phase === 'running' &&
      previous?.phase === 'running' &&
      stage.sectionIndex !== previous.sectionIndex;
    if (hasSpeedChanged && stores.settings.getState().areStageTonesEnabled) playTone('speedChange');
  }

  stores.session.subscribe(handleSessionChange);
  stores.readings.subscribe(handleReadingsChange);
  stores.settings.subscribe(() => scheduleCountdown());
  stores.timers.subscribe(() => scheduleCountdown());
  const unsubscribeLifecycle = platform.lifecycle.subscribe(() => scheduleCountdown());

  return {
    playAlert,
    dispose() {
      unsubscribeLifecycle();
      countdownTimeout.cancel();
      signalTimeout.cancel();
    },
  };
}
