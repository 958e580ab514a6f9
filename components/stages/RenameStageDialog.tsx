import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { STAGE_LIMITS } from '../../src/core/regularity/stage';
import { TextDialog } from '../ui/TextDialog';

interface RenameStageDialogProps {
  name: string;
  onSave: (name: string) => Promise<void>;
  onClose: () => void;
}

export function RenameStageDialog({ name, ...dialogProps }: RenameStageDialogProps): ReactElement {
  const { t } = useTranslation();
  return (
    <TextDialog
      {...dialogProps}
      isRequired
      title={t('stages.name')}
      initialText={name}
      maxLength={STAGE_LIMITS.maxNameLength}
    />
  );
}
