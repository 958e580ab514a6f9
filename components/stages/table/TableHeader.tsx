import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { SPEED_SYMBOLS } from '../../../src/core/format/formatter';
import type { DistanceUnit } from '../../../src/core/units';
import { useColors } from '../../../src/hooks/useColors';
import { FitText } from '../../ui/FitText';
import { columnStyles, tableStyles, type TableMetrics } from './tableLayout';

interface TableHeaderProps {
  unit: DistanceUnit;
  metrics: TableMetrics;
}

export function TableHeader({ unit, metrics }: TableHeaderProps): ReactElement {
  const { t } = useTranslation();
  const colors = useColors();
  const headings = [
    { style: columnStyles.startDistance, text: t('stages.table.from', { unit }) },
    { style: columnStyles.endDistance, text: t('stages.table.to', { unit }) },
    { style: columnStyles.speed, text: SPEED_SYMBOLS[unit] },
    { style: columnStyles.pauseS, text: t('stages.table.pause') },
    { style: columnStyles.idealTime, text: t('stages.table.idealTime') },
  ];
  const fontSize = Math.max(12, metrics.fontSize * 0.45);
  return (
    <View style={[tableStyles.row, styles.header, { borderBottomColor: colors.border }]}>
      {headings.map(({ style, text }) => (
        <View key={text} style={style}>
          <View style={tableStyles.cell}>
            <FitText
              font="text"
              align="right"
              color="muted"
              text={text.toUpperCase()}
              maxFontSize={fontSize}
              style={{ height: fontSize * 2.6 }}
            />
          </View>
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({ header: { borderBottomWidth: 1 } });
