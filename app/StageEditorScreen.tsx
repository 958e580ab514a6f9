import { useCallback, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StageEditor } from '../components/stages/StageEditor';
import { Screen } from '../components/ui/Screen';
import { LoadFailedView, LoadingView, StatusView } from '../components/ui/StatusView';
import { useQuery } from '../src/hooks/useQuery';
import { useServices } from '../src/hooks/useServices';
import type { ScreenProps } from './routes';

export function StageEditorScreen({ navigation, route }: ScreenProps<'StageEditor'>): ReactElement {
  const { t } = useTranslation();
  const { stages } = useServices();
  const { stageId } = route.params;
  const query = useQuery(useCallback(() => stages.findStage(stageId), [stages, stageId]));

  if (query.status === 'ready' && query.data) {
    return (
      <StageEditor
        key={query.data.id}
        initialDraft={query.data}
        onShowDashboard={() => navigation.popTo('Dashboard')}
      />
    );
  }
  return (
    <Screen title={t('common.screen.stages')}>
      {query.status === 'loading' && <LoadingView />}
      {query.status === 'failed' && <LoadFailedView onRetry={query.reload} />}
      {query.status === 'ready' && <StatusView icon="timer-outline" title={t('stages.notFound')} />}
    </Screen>
  );
}
