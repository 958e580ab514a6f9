import { FlashList } from '@shopify/flash-list';
import { useMemo, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet, View } from 'react-native';
import type { DraftTable } from '../../../src/core/regularity/stageEditor';
import { listArrivalTimesS } from '../../../src/core/regularity/stageTimes';
import type { ParsedTable } from '../../../src/core/tableImport/parseSpeedTable';
import { DISTANCE_UNITS } from '../../../src/core/units';
import { useFormatter } from '../../../src/hooks/useFormatter';
import { useSafeWindow } from '../../../src/hooks/useSafeWindow';
import { spacing } from '../../../src/theme';
import { AppText } from '../../ui/AppText';
import { Button } from '../../ui/Button';
import { Card } from '../../ui/Card';
import { ChipGroup } from '../../ui/ChipGroup';
import { Dialog } from '../../ui/Dialog';
import { DialogHeader } from '../../ui/DialogHeader';
import { describeTotals } from '../stageText';
import { TableHeader } from '../table/TableHeader';
import { COMPACT_METRICS } from '../table/tableLayout';
import { TableRow } from '../table/TableRow';

const UNIT_OPTIONS = DISTANCE_UNITS.map((value) => ({ value, label: value }));

interface ImportPreviewProps {
  table: ParsedTable;
  isReplacingRows: boolean;
  onSave: (table: DraftTable) => void;
  onCancel: () => void;
}

export function ImportPreview({
  table: { rows, unit: parsedUnit, isUnitAssumed, hasInferredColumns, ignoredColumns },
  isReplacingRows,
  onSave,
  onCancel,
}: ImportPreviewProps): ReactElement {
  const { t } = useTranslation();
  const { isLarge } = useSafeWindow();
  const [unit, setUnit] = useState(parsedUnit);
  const formatter = useFormatter(unit);
  const arrivalTimesS = useMemo(() => listArrivalTimesS(rows, unit), [rows, unit]);
  const ignoredNames = ignoredColumns.map(
    ({ heading, columnNumber }) => heading || t('stages.import.column', { number: columnNumber }),
  );

  return (
    <Dialog maxWidth={isLarge ? 860 : 740} onDismiss={onCancel}>
      <DialogHeader
        title={t('stages.import.previewTitle')}
        caption={`${t('stages.speedCount', { count: rows.length })} · ${describeTotals(rows, formatter, t)}`}
        onClose={onCancel}
      />
      <View style={[styles.panes, { height: isLarge ? 440 : 280 }]}>
        <Card testID="import-preview" style={styles.table}>
          <TableHeader unit={unit} metrics={COMPACT_METRICS} />
          <FlashList
            data={rows}
            extraData={unit}
            renderItem={({ item: row, index }) => (
              <TableRow
                row={row}
                rowIndex={index}
                previousDistance={rows[index - 1]?.endDistance}
                arrivalTimeS={arrivalTimesS[index]}
                isOpenEnd={row.endDistance === null}
                unit={unit}
                metrics={COMPACT_METRICS}
              />
            )}
          />
        </Card>
        <View style={styles.side}>
          <ScrollView contentContainerStyle={styles.notes}>
            {ignoredNames.length > 0 && (
              <AppText variant="caption" color="warning">
                {t('stages.import.ignored', { names: ignoredNames.join(', ') })}
              </AppText>
            )}
            {hasInferredColumns && (
              <AppText variant="caption" color="warning">
                {t('stages.import.inferred')}
              </AppText>
            )}
            {!hasInferredColumns && ignoredNames.length === 0 && (
              <AppText variant="caption" color="muted">
                {t('stages.import.compare')}
              </AppText>
            )}
            {isUnitAssumed && (
              <View>
                <AppText variant="caption" color="muted">
                  {t('stages.import.chooseUnit')}
                </AppText>
                <ChipGroup options={UNIT_OPTIONS} selectedValue={unit} onSelect={setUnit} />
              </View>
            )}
          </ScrollView>
          <Button
            tone="primary"
            label={t(isReplacingRows ? 'stages.import.replace' : 'common.save')}
            onPress={() => onSave({ rows, unit })}
          />
        </View>
      </View>
    </Dialog>
  );
}

const styles = StyleSheet.create({
  panes: { flexDirection: 'row', flexShrink: 1, gap: spacing.md },
  table: { flex: 2 },
  side: { flex: 1, gap: spacing.sm },
  notes: { gap: spacing.sm },
});
