import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ImportDialog } from '../components/stages/import/ImportDialog';
import { SaveFailureNotice } from '../components/stages/SaveFailureNotice';
import { StageActionsDialog } from '../components/stages/StageActionsDialog';
import { StageCard } from '../components/stages/StageCard';
import { StartStageDialog } from '../components/stages/StartStageDialog';
import { Button } from '../components/ui/Button';
import { CardList } from '../components/ui/CardList';
import { Screen } from '../components/ui/Screen';
import { LoadFailedView, LoadingView, StatusView } from '../components/ui/StatusView';
import type { Stage, StageDraft } from '../src/core/regularity/stage';
import { useAppStore } from '../src/hooks/useAppStore';
import { useQuery } from '../src/hooks/useQuery';
import { useServices } from '../src/hooks/useServices';
import type { ScreenProps } from './routes';

type StagesDialog =
  { kind: 'import' } | { kind: 'actions'; stage: StageDraft } | { kind: 'start'; stage: Stage };

export function StagesScreen({ navigation }: ScreenProps<'Stages'>): ReactElement {
  const { t } = useTranslation();
  const { stages, reportError } = useServices();
  const unit = useAppStore('settings', (settings) => settings.unit);
  const query = useQuery(stages.listStages);
  const [dialog, setDialog] = useState<StagesDialog | null>(null);
  const [isCreating, setIsCreating] = useState(false);
  const closeDialog = (): void => setDialog(null);
  const openEditor = (stageId: string): void => navigation.navigate('StageEditor', { stageId });

  function createStage(values?: Omit<StageDraft, 'id'>): void {
    setIsCreating(true);
    stages
      .createStage(values)
      .then(openEditor, reportError)
      .finally(() => setIsCreating(false));
  }

  const hasStages = query.status === 'ready' && query.data.length > 0;
  const actions = (
    <>
      <Button
        icon="download-outline"
        label={t('stages.import.action')}
        onPress={() => setDialog({ kind: 'import' })}
      />
      <Button
        tone="primary"
        icon="add"
        label={t('stages.new')}
        disabled={isCreating}
        onPress={() => createStage()}
      />
    </>
  );

  return (
    <Screen title={t('common.screen.stages')} actions={hasStages && actions}>
      {query.status === 'loading' && <LoadingView />}
      {query.status === 'failed' && <LoadFailedView onRetry={query.reload} />}
      {query.status === 'ready' && !hasStages && (
        <StatusView
          icon="timer-outline"
          title={t('stages.empty.title')}
          body={t('stages.empty.body')}
        >
          {actions}
        </StatusView>
      )}
      {hasStages && (
        <CardList
          items={query.data}
          renderCard={(draft) => (
            <StageCard
              draft={draft}
              onOpen={() => openEditor(draft.id)}
              onShowActions={() => setDialog({ kind: 'actions', stage: draft })}
              onStart={(stage) => setDialog({ kind: 'start', stage })}
            />
          )}
        />
      )}
      <SaveFailureNotice />

      {dialog?.kind === 'import' && (
        <ImportDialog
          defaultUnit={unit}
          onSave={(table, name) => createStage({ ...table, name })}
          onClose={closeDialog}
        />
      )}
      {dialog?.kind === 'actions' && (
        <StageActionsDialog stage={dialog.stage} onChanged={query.reload} onClose={closeDialog} />
      )}
      {dialog?.kind === 'start' && (
        <StartStageDialog
          stage={dialog.stage}
          onStarted={() => navigation.popTo('Dashboard')}
          onClose={closeDialog}
        />
      )}
    </Screen>
  );
}
