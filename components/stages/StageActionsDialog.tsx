import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import type { StageDraft } from '../../src/core/regularity/stage';
import { useServices } from '../../src/hooks/useServices';
import { spacing } from '../../src/theme';
import { ConfirmDialog } from '../ui/ConfirmDialog';
import { Dialog } from '../ui/Dialog';
import { DialogHeader } from '../ui/DialogHeader';
import { OptionCard } from './OptionCard';
import { RenameStageDialog } from './RenameStageDialog';

interface StageActionsDialogProps {
  stage: StageDraft;
  onChanged: () => void;
  onClose: () => void;
}

export function StageActionsDialog({
  stage,
  onChanged,
  onClose,
}: StageActionsDialogProps): ReactElement {
  const { t } = useTranslation();
  const { stages, reportError } = useServices();
  const [step, setStep] = useState<'choose' | 'rename' | 'delete'>('choose');

  function finishWith(change: Promise<unknown>): void {
    onClose();
    change.then(onChanged, reportError);
  }

  if (step === 'rename') {
    return (
      <RenameStageDialog
        name={stage.name}
        onSave={(name) => stages.saveStage({ ...stage, name }).then(onChanged)}
        onClose={onClose}
      />
    );
  }
  if (step === 'delete') {
    return (
      <ConfirmDialog
        isDestructive
        title={t('stages.delete.title')}
        body={t('stages.delete.body', { name: stage.name })}
        confirmLabel={t('common.delete')}
        onConfirm={() => finishWith(stages.deleteStage(stage.id))}
        onCancel={onClose}
      />
    );
  }
  return (
    <Dialog maxWidth={520} onDismiss={onClose}>
      <DialogHeader title={stage.name} onClose={onClose} />
      <View style={styles.options}>
        <OptionCard
          icon="pencil-outline"
          label={t('common.rename')}
          onPress={() => setStep('rename')}
        />
        <OptionCard
          icon="copy-outline"
          label={t('stages.duplicate')}
          onPress={() => finishWith(stages.duplicateStage(stage))}
        />
        <OptionCard
          icon="trash-outline"
          color="danger"
          label={t('common.delete')}
          onPress={() => setStep('delete')}
        />
      </View>
    </Dialog>
  );
}

const styles = StyleSheet.create({ options: { flexDirection: 'row', gap: spacing.sm } });
