import { useNavigation, usePreventRemove, type NavigationAction } from '@react-navigation/native';
import { useMemo, useState } from 'react';
import type { StageDraft } from '../core/regularity/stage';
import { hasChangedTable } from '../core/regularity/stageValidation';
import { useAppStore } from './useAppStore';
import { useServices } from './useServices';

interface UnappliedChangesGuard {
  hasUnappliedChanges: boolean;
  /** Set while an attempt to leave the screen awaits the user's answer. */
  pendingExit: { confirm: () => void; cancel: () => void } | null;
}

/** Stops the user from leaving the editor in the belief that the running stage has changed. */
export function useUnappliedChangesGuard(draft: StageDraft): UnappliedChangesGuard {
  const navigation = useNavigation();
  const { stages } = useServices();
  const runningStage = useAppStore('session', ({ trip }) => trip.stageRun?.stage);
  const hasUnappliedChanges = useMemo(
    () => runningStage !== undefined && hasChangedTable(draft, runningStage),
    [draft, runningStage],
  );
  const [exitAction, setExitAction] = useState<NavigationAction | null>(null);

  usePreventRemove(hasUnappliedChanges, ({ data }) => {
    // Applying leaves the screen before it has rendered again.
    if (stages.hasUnappliedChanges(draft)) setExitAction(data.action);
    else navigation.dispatch(data.action);
  });

  return {
    hasUnappliedChanges,
    pendingExit: exitAction && {
      confirm: () => navigation.dispatch(exitAction),
      cancel: () => setExitAction(null),
    },
  };
}
