import { UNDO_TIMEOUT_MS } from '../../core/trip/corrections';
import type { Feedback } from '../../store/interaction';
import type { ServiceContext } from '../context';
import { createTimeout } from '../timeout';

const TIMEOUTS_MS: Record<Feedback['kind'], number> = {
  waypointSaved: 3000,
  waypointRefused: 4000,
  coordinatesCopied: 2000,
  split: 15_000,
  corrected: UNDO_TIMEOUT_MS,
};

export interface FeedbackService {
  showFeedback(feedback: Feedback): void;
  /** An offer of Undo that the dismissed feedback had covered returns for its remaining time. */
  dismissFeedback(): void;
  dispose(): void;
}

export function createFeedbackService({ platform, stores }: ServiceContext): FeedbackService {
  const timeout = createTimeout();
  let lastCorrection: { feedback: Feedback; expiresAtMs: number } | null = null;

  function showFeedbackFor(feedback: Feedback, durationMs: number): void {
    stores.interaction.setState({ feedback });
    timeout.schedule(dismissFeedback, durationMs);
  }

  function dismissFeedback(): void {
    const remainingMs = (lastCorrection?.expiresAtMs ?? 0) - platform.getNowMs();
    const canUndo = stores.session.getState().trip.undoState !== null;
    if (lastCorrection && canUndo && remainingMs > 0) {
      showFeedbackFor(lastCorrection.feedback, remainingMs);
    } else {
      timeout.cancel();
      stores.interaction.setState({ feedback: null });
    }
  }

  return {
    dismissFeedback,
    showFeedback(feedback) {
      const durationMs = TIMEOUTS_MS[feedback.kind];
      if (feedback.kind === 'corrected') {
        lastCorrection = { feedback, expiresAtMs: platform.getNowMs() + durationMs };
      }
      showFeedbackFor(feedback, durationMs);
    },
    dispose: timeout.cancel,
  };
}
