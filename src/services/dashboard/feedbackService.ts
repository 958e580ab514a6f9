import type { Feedback } from '../../store/interaction';
import type { ServiceContext } from '../context';
import { createTimeout } from '../timeout';

const TIMEOUTS_MS: Record<Feedback['kind'], number> = {
  waypointSaved: 3000,
  waypointRefused: 4000,
  coordinatesCopied: 2000,
  split: 15_000,
  corrected: 8000,
};

export interface FeedbackService {
  showFeedback(feedback: Feedback): void;
  dismissFeedback(): void;
}

export function createFeedbackService({ stores }: ServiceContext): FeedbackService {
  const timeout = createTimeout();

  function dismissFeedback(): void {
    timeout.cancel();
    stores.interaction.setState({ feedback: null });
  }

  return {
    dismissFeedback,
    showFeedback(feedback) {
      stores.interaction.setState({ feedback });
      timeout.schedule(dismissFeedback, TIMEOUTS_MS[feedback.kind]);
    },
  };
}
