import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useServices } from '../../../src/hooks/useServices';
import { ConfirmDialog } from '../../ui/ConfirmDialog';
import type { DashboardDialog, DialogOpenerProps } from '../dashboardDialog';
import { EdgeMenu, type MenuDestination } from './EdgeMenu';
import { SetTotalDialog } from './SetTotalDialog';
import { StartTimeDialog } from './StartTimeDialog';
import { TargetSpeedDialog } from './TargetSpeedDialog';

interface DashboardDialogsProps extends DialogOpenerProps {
  dialog: DashboardDialog;
  onNavigate: (screenName: MenuDestination) => void;
  onFinishTrip: () => void;
  onClose: () => void;
}

export function DashboardDialogs({
  dialog,
  onOpenDialog,
  onNavigate,
  onFinishTrip,
  onClose,
}: DashboardDialogsProps): ReactElement {
  const { t } = useTranslation();
  const { counters, recording } = useServices();
  const closeAfter = (action: () => void) => (): void => {
    action();
    onClose();
  };

  switch (dialog.kind) {
    case 'menu':
      return <EdgeMenu onNavigate={onNavigate} onOpenDialog={onOpenDialog} onClose={onClose} />;
    case 'setTotal':
      return <SetTotalDialog capturedTotalM={dialog.capturedTotalM} onClose={onClose} />;
    case 'startTime':
      return <StartTimeDialog onClose={onClose} />;
    case 'targetSpeed':
      return <TargetSpeedDialog targetIndex={dialog.targetIndex} onClose={onClose} />;
    case 'finishTrip':
      return (
        <ConfirmDialog
          title={t('dashboard.finish.title')}
          body={t('dashboard.finish.body')}
          confirmLabel={t('dashboard.finish.label')}
          onConfirm={closeAfter(onFinishTrip)}
          onCancel={onClose}
        />
      );
    case 'endStage':
      return (
        <ConfirmDialog
          title={t('dashboard.stage.endTitle')}
          body={t('dashboard.stage.endBody')}
          confirmLabel={t('dashboard.stage.endLabel')}
          onConfirm={closeAfter(recording.endStage)}
          onCancel={onClose}
        />
      );
    case 'resetTotal':
      return (
        <ConfirmDialog
          isDestructive
          title={t('dashboard.resetTotal.title')}
          body={t('dashboard.resetTotal.body')}
          confirmLabel={t('dashboard.resetTotal.confirm')}
          onConfirm={closeAfter(counters.confirmResetTotal)}
          onCancel={onClose}
        />
      );
  }
}
