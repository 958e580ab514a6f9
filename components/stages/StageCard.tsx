import { useMemo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { isBlankRow, type Stage, type StageDraft } from '../../src/core/regularity/stage';
import { convertToStage } from '../../src/core/regularity/stageValidation';
import { useFormatter } from '../../src/hooks/useFormatter';
import { useSafeWindow } from '../../src/hooks/useSafeWindow';
import { spacing, touchSize } from '../../src/theme';
import { AppText } from '../ui/AppText';
import { Card } from '../ui/Card';
import { IconButton } from '../ui/IconButton';
import { Touchable } from '../ui/Touchable';
import { RunningBadge } from './RunningBadge';
import { SpeedProfile } from './SpeedProfile';
import { describeTotals } from './stageText';

interface StageCardProps {
  draft: StageDraft;
  onOpen: () => void;
  onShowActions: () => void;
  onStart: (stage: Stage) => void;
}

export function StageCard({ draft, onOpen, onShowActions, onStart }: StageCardProps): ReactElement {
  const { t } = useTranslation();
  const formatter = useFormatter(draft.unit);
  const { isLarge } = useSafeWindow();
  const stage = useMemo(() => convertToStage(draft), [draft]);
  const isFaulty = !stage && !draft.rows.every(isBlankRow);
  const description = stage
    ? `${t('stages.speedCount', { count: stage.rows.length })} · ${describeTotals(stage.rows, formatter, t)}`
    : t(isFaulty ? 'stages.list.incomplete' : 'stages.list.blank');

  return (
    <Card style={styles.card}>
      <Touchable
        aria-label={draft.name}
        accessibilityHint={description}
        onPress={onOpen}
        style={styles.summary}
      >
        <SpeedProfile
          rows={stage?.rows ?? []}
          width={isLarge ? 104 : 76}
          height={isLarge ? 72 : 48}
        />
        <View style={styles.text}>
          <View style={styles.titleRow}>
            <AppText testID="user-text" variant="title" numberOfLines={1} style={styles.name}>
              {draft.name}
            </AppText>
            <RunningBadge stageId={draft.id} />
          </View>
          <AppText color={isFaulty ? 'warning' : 'muted'} style={styles.description}>
            {description}
          </AppText>
        </View>
      </Touchable>
      <IconButton
        icon="ellipsis-horizontal"
        color="muted"
        label={t('stages.list.actions', { name: draft.name })}
        onPress={onShowActions}
        style={styles.button}
      />
      <IconButton
        isFilled
        icon="play"
        color="accent"
        label={t('stages.list.start', { name: draft.name })}
        disabled={!stage}
        onPress={() => stage && onStart(stage)}
        style={styles.button}
      />
    </Card>
  );
}

const styles = StyleSheet.create({
  card: {
    flexGrow: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.xs,
    paddingRight: 12,
  },
  summary: { flex: 1, flexDirection: 'row', alignItems: 'center', gap: spacing.md, padding: 14 },
  text: { flex: 1 },
  titleRow: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  name: { flexShrink: 1, fontSize: 18 },
  description: { fontSize: 14 },
  button: { width: touchSize.driving, height: touchSize.driving },
});
