import { classifyTap, CONFIRM_TIMEOUT_MS, type ResetGuard } from '../../core/controls/resetGuard';
import type { ResetTarget } from '../../store/interaction';
import type { ServiceContext } from '../context';
import { createTimeout } from '../timeout';

/** Returns a function to call on every tap. It returns true for the tap that confirms the reset. */
export function createGuardedReset(
  { platform, stores }: ServiceContext,
  target: ResetTarget,
  onFirstTap: (nowMs: number) => void,
): () => boolean {
  const timeout = createTimeout();
  let guard: ResetGuard | null = null;

  function showArmed(isArmed: boolean): void {
    stores.interaction.setState(({ armedResets }) => ({
      armedResets: { ...armedResets, [target]: isArmed },
    }));
  }

  return () => {
    const nowMs = platform.getNowMs();
    const outcome = classifyTap(guard, nowMs);
    guard = { lastTapMs: nowMs, isArmed: outcome === 'armed' };
    showArmed(guard.isArmed);
    // A tap at exactly CONFIRM_TIMEOUT_MS still confirms.
    timeout.schedule(() => showArmed(false), CONFIRM_TIMEOUT_MS + 1);
    if (outcome === 'armed') onFirstTap(nowMs);
    return outcome === 'confirmed';
  };
}
