/** The dialog or menu that is open over the dashboard. */
export type DashboardDialog =
  | { kind: 'menu' }
  | { kind: 'finishTrip' }
  | { kind: 'endStage' }
  | { kind: 'resetTotal' }
  | { kind: 'setTotal'; capturedTotalM: number }
  | { kind: 'startTime' }
  | { kind: 'targetSpeed'; targetIndex: number };

export interface DialogOpenerProps {
  onOpenDialog: (dialog: DashboardDialog) => void;
}
