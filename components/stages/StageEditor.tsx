import { useMemo, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { isBlankRow, type StageDraft } from '../../src/core/regularity/stage';
import { replaceTable, selectFirstProblem } from '../../src/core/regularity/stageEditor';
import { validateRows } from '../../src/core/regularity/stageValidation';
import { useFormatter } from '../../src/hooks/useFormatter';
import { useSafeWindow } from '../../src/hooks/useSafeWindow';
import { useServices } from '../../src/hooks/useServices';
import { useStageEditor } from '../../src/hooks/useStageEditor';
import { useUnappliedChangesGuard } from '../../src/hooks/useUnappliedChangesGuard';
import { spacing } from '../../src/theme';
import { AppText } from '../ui/AppText';
import { Button } from '../ui/Button';
import { ConfirmDialog } from '../ui/ConfirmDialog';
import { IconButton } from '../ui/IconButton';
import { Screen } from '../ui/Screen';
import { EditorKeypad } from './EditorKeypad';
import { ImportDialog } from './import/ImportDialog';
import { RenameStageDialog } from './RenameStageDialog';
import { RunningBadge } from './RunningBadge';
import { SaveFailureNotice } from './SaveFailureNotice';
import { describeTotals } from './stageText';
import { StageTotals } from './StageTotals';
import { StartStageDialog } from './StartStageDialog';
import { EditorTable } from './table/EditorTable';

/** A narrower header has no room for the totals and the Import label. */
const MIN_FULL_HEADER_WIDTH = 740;

interface StageEditorProps {
  initialDraft: StageDraft;
  onShowDashboard: () => void;
}

export function StageEditor({ initialDraft, onShowDashboard }: StageEditorProps): ReactElement {
  const { t } = useTranslation();
  const { stages } = useServices();
  const { width, isLarge } = useSafeWindow();
  const [state, updateEditor] = useStageEditor(initialDraft);
  const [dialog, setDialog] = useState<'rename' | 'import' | 'start' | null>(null);
  const { draft } = state;
  const formatter = useFormatter(draft.unit);
  const { hasUnappliedChanges, pendingExit } = useUnappliedChangesGuard(draft);
  const validation = useMemo(() => validateRows(draft.rows), [draft.rows]);
  const { firstProblem, validRows } = validation;
  const hasFullHeader = width >= MIN_FULL_HEADER_WIDTH;
  const closeDialog = (): void => setDialog(null);

  function requestStart(): void {
    if (firstProblem) updateEditor(selectFirstProblem);
    else setDialog('start');
  }

  function applyChanges(): void {
    if (stages.applyToRunningStage(draft)) onShowDashboard();
    else updateEditor(selectFirstProblem);
  }

  const importProps = {
    icon: 'download-outline',
    label: t('stages.import.action'),
    onPress: () => setDialog('import'),
  } as const;

  return (
    <Screen
      title={draft.name}
      titleAccessory={
        <>
          <IconButton
            icon="pencil-outline"
            iconSize={18}
            color="muted"
            label={t('common.rename')}
            onPress={() => setDialog('rename')}
            style={styles.rename}
          />
          <RunningBadge stageId={draft.id} />
          {hasFullHeader && !isLarge && !firstProblem && (
            <AppText variant="caption" color="muted">
              {describeTotals(validRows, formatter, t)}
            </AppText>
          )}
        </>
      }
      actions={
        <>
          {hasFullHeader ? <Button {...importProps} /> : <IconButton isFilled {...importProps} />}
          <Button
            tone={hasUnappliedChanges ? 'warning' : 'primary'}
            icon={hasUnappliedChanges ? 'checkmark' : 'play'}
            label={t(hasUnappliedChanges ? 'stages.editor.apply' : 'stages.start.action')}
            onPress={hasUnappliedChanges ? applyChanges : requestStart}
          />
        </>
      }
    >
      <View style={styles.panes}>
        <View style={styles.tablePane}>
          <EditorTable state={state} validation={validation} updateEditor={updateEditor} />
          <SaveFailureNotice />
        </View>
        <View style={styles.keypadPane}>
          {isLarge && <StageTotals rows={firstProblem ? [] : validRows} unit={draft.unit} />}
          <EditorKeypad updateEditor={updateEditor} />
        </View>
      </View>

      {dialog === 'rename' && (
        <RenameStageDialog
          name={draft.name}
          onSave={async (name) =>
            updateEditor((current) => ({ ...current, draft: { ...current.draft, name } }))
          }
          onClose={closeDialog}
        />
      )}
      {dialog === 'import' && (
        <ImportDialog
          defaultUnit={draft.unit}
          isReplacingRows={!draft.rows.every(isBlankRow)}
          onSave={(table) => updateEditor((current) => replaceTable(current, table))}
          onClose={closeDialog}
        />
      )}
      {dialog === 'start' && !firstProblem && (
        <StartStageDialog
          stage={{ ...draft, rows: validRows }}
          onStarted={onShowDashboard}
          onClose={closeDialog}
        />
      )}
      {pendingExit && (
        <ConfirmDialog
          title={t('stages.editor.unappliedTitle')}
          body={t('stages.editor.unappliedBody')}
          cancelLabel={t('stages.editor.keepEditing')}
          confirmLabel={t('stages.editor.leave')}
          onConfirm={pendingExit.confirm}
          onCancel={pendingExit.cancel}
        />
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({
  rename: { marginHorizontal: -spacing.sm },
  panes: { flex: 1, flexDirection: 'row', gap: spacing.sm },
  tablePane: { flex: 1 },
  keypadPane: { width: '34%', minWidth: 210, gap: spacing.sm },
});
