import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import type { DistanceUnit } from '../../../src/core/units';
import { useFormatter } from '../../../src/hooks/useFormatter';
import { spacing } from '../../../src/theme';
import { AppText } from '../../ui/AppText';
import { Card } from '../../ui/Card';

export function ImportHelp({ unit }: { unit: DistanceUnit }): ReactElement {
  const { t } = useTranslation();
  const { formatNumber, speedSymbol } = useFormatter(unit);
  const exampleColumns = [
    { heading: t('stages.table.from', { unit }), values: [0, 4.5], decimalCount: 2 },
    { heading: t('stages.table.to', { unit }), values: [4.5, 9.2], decimalCount: 2 },
    { heading: speedSymbol, values: [45, 49.9], decimalCount: 1 },
  ];
  return (
    <View style={styles.panes}>
      <AppText color="muted" style={styles.text}>
        {t('stages.import.help')}
      </AppText>
      <Card aria-hidden style={styles.example}>
        {exampleColumns.map(({ heading, values, decimalCount }) => (
          <View key={heading} style={styles.column}>
            <AppText variant="label" color="muted">
              {heading}
            </AppText>
            {values.map((value) => (
              <AppText key={value} variant="number" style={styles.value}>
                {formatNumber(value, decimalCount)}
              </AppText>
            ))}
          </View>
        ))}
      </Card>
    </View>
  );
}

const styles = StyleSheet.create({
  panes: { flexDirection: 'row', alignItems: 'flex-start', gap: spacing.md },
  text: { flex: 1, fontSize: 15 },
  example: { flexDirection: 'row', gap: 12, padding: 12 },
  column: { alignItems: 'flex-end', gap: spacing.xs },
  value: { fontSize: 18 },
});
