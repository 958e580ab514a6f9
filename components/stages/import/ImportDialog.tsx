import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet, View } from 'react-native';
import type { DraftTable } from '../../../src/core/regularity/stageEditor';
import type { DistanceUnit } from '../../../src/core/units';
import { useServices } from '../../../src/hooks/useServices';
import type { TableImport, TableSource } from '../../../src/services/stages/tableSources';
import { spacing } from '../../../src/theme';
import { Dialog } from '../../ui/Dialog';
import { DialogHeader } from '../../ui/DialogHeader';
import { LoadingView } from '../../ui/StatusView';
import { OptionCard } from '../OptionCard';
import { ImportFailure } from './ImportFailure';
import { ImportHelp } from './ImportHelp';
import { ImportPreview } from './ImportPreview';

interface ImportDialogProps {
  defaultUnit: DistanceUnit;
  isReplacingRows?: boolean;
  onSave: (table: DraftTable, suggestedName: string) => void;
  onClose: () => void;
}

export function ImportDialog({
  defaultUnit,
  isReplacingRows = false,
  onSave,
  onClose,
}: ImportDialogProps): ReactElement {
  const { t } = useTranslation();
  const { stages, platform } = useServices();
  const [outcome, setOutcome] = useState<TableImport | 'reading' | 'unreadable' | null>(null);

  function readSource(source: TableSource): void {
    setOutcome('reading');
    stages.importTable(source, defaultUnit).then(setOutcome, (error: unknown) => {
      platform.logError(error);
      setOutcome('unreadable');
    });
  }

  function renderStatus(): ReactElement {
    if (outcome === 'reading') return <LoadingView />;
    if (outcome === 'unreadable') return <ImportFailure error={null} />;
    if (outcome?.result.status === 'failed') return <ImportFailure error={outcome.result.error} />;
    return <ImportHelp unit={defaultUnit} />;
  }

  if (typeof outcome === 'object' && outcome?.result.status === 'parsed') {
    return (
      <ImportPreview
        table={outcome.result}
        isReplacingRows={isReplacingRows}
        onSave={(table) => {
          onClose();
          onSave(table, outcome.suggestedName);
        }}
        onCancel={onClose}
      />
    );
  }
  return (
    <Dialog maxWidth={580} onDismiss={onClose}>
      <DialogHeader title={t('stages.import.title')} onClose={onClose} />
      <ScrollView contentContainerStyle={styles.status}>{renderStatus()}</ScrollView>
      <View style={styles.sources}>
        <OptionCard
          icon="document-text-outline"
          label={t('stages.import.chooseFile')}
          disabled={outcome === 'reading'}
          onPress={() => readSource('file')}
        />
        <OptionCard
          icon="clipboard-outline"
          label={t('stages.import.paste')}
          disabled={outcome === 'reading'}
          onPress={() => readSource('clipboard')}
        />
      </View>
    </Dialog>
  );
}

const styles = StyleSheet.create({
  status: { minHeight: 116, paddingBottom: spacing.xs },
  sources: { flexDirection: 'row', gap: spacing.sm },
});
