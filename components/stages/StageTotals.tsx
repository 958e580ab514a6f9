import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { UNKNOWN_VALUE } from '../../src/core/format/formatter';
import type { StageRow } from '../../src/core/regularity/stage';
import type { DistanceUnit } from '../../src/core/units';
import { useBoxSize } from '../../src/hooks/useBoxSize';
import { useFormatter } from '../../src/hooks/useFormatter';
import { spacing } from '../../src/theme';
import { AppText } from '../ui/AppText';
import { Card } from '../ui/Card';
import { SpeedProfile } from './SpeedProfile';
import { describeTotals } from './stageText';

interface StageTotalsProps {
  /** Empty while the table has a problem. */
  rows: readonly StageRow[];
  unit: DistanceUnit;
}

/** Fills the space above the keypad on a tablet. */
export function StageTotals({ rows, unit }: StageTotalsProps): ReactElement {
  const { t } = useTranslation();
  const formatter = useFormatter(unit);
  const { size, onLayout } = useBoxSize();
  return (
    <Card style={styles.card}>
      <AppText variant="label" color="muted">
        {t('stages.editor.totals')}
      </AppText>
      <AppText variant="number" style={styles.totals}>
        {rows.length > 0 ? describeTotals(rows, formatter, t) : UNKNOWN_VALUE}
      </AppText>
      <View onLayout={onLayout} style={styles.profile}>
        <View style={StyleSheet.absoluteFill}>
          {size && <SpeedProfile rows={rows} {...size} />}
        </View>
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { height: '31%', padding: spacing.md, gap: spacing.xs },
  totals: { fontSize: 32 },
  profile: { flex: 1, marginTop: spacing.sm },
});
