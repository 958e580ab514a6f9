import { FlashList } from '@shopify/flash-list';
import { useCallback, useMemo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import type { DraftRow } from '../../../src/core/regularity/stage';
import {
  isProblemVisible,
  selectCell,
  type CellAddress,
  type EditorState,
} from '../../../src/core/regularity/stageEditor';
import { listArrivalTimesS } from '../../../src/core/regularity/stageTimes';
import type { RowValidation } from '../../../src/core/regularity/stageValidation';
import type { UpdateEditor } from '../../../src/hooks/useStageEditor';
import { spacing } from '../../../src/theme';
import { AppText } from '../../ui/AppText';
import { Card } from '../../ui/Card';
import { RowToolbar } from './RowToolbar';
import { TableHeader } from './TableHeader';
import { useEditorMetrics } from './tableLayout';
import { TableRow } from './TableRow';
import { useSelectedRowInView } from './useSelectedRowInView';

/** Rows are identified by their index, so there is no content position to maintain. */
const CONTENT_POSITION_OPTIONS = { disabled: true };

interface EditorTableProps {
  state: EditorState;
  validation: RowValidation;
  updateEditor: UpdateEditor;
}

export function EditorTable({ state, validation, updateEditor }: EditorTableProps): ReactElement {
  const metrics = useEditorMetrics();
  const { t } = useTranslation();
  const { listRef, onLayout } = useSelectedRowInView(state);
  const { cell, input, draft } = state;
  const { rows, unit } = draft;
  const { problems, validRows } = validation;
  const arrivalTimesS = useMemo(() => listArrivalTimesS(validRows, unit), [validRows, unit]);
  const handleSelectCell = useCallback(
    (address: CellAddress) => updateEditor((current) => selectCell(current, address)),
    [updateEditor],
  );

  function renderRow({ item: row, index }: { item: DraftRow; index: number }): ReactElement {
    const problem = problems[index];
    const isSelected = index === cell.rowIndex;
    return (
      <TableRow
        row={row}
        rowIndex={index}
        previousDistance={rows[index - 1]?.endDistance}
        arrivalTimeS={arrivalTimesS[index]}
        isOpenEnd={index === problems.length - 1 && row.endDistance === null && row.speed !== null}
        unit={unit}
        metrics={metrics}
        problem={problem && isProblemVisible(state, index, problem) ? problem : undefined}
        selectedField={isSelected ? cell.field : undefined}
        typedText={isSelected ? input?.text : undefined}
        onSelectCell={handleSelectCell}
      />
    );
  }

  return (
    <Card style={styles.fill}>
      <TableHeader unit={unit} metrics={metrics} />
      <View onLayout={onLayout} style={styles.fill}>
        <FlashList
          ref={listRef}
          data={rows}
          extraData={state}
          renderItem={renderRow}
          ListFooterComponent={
            rows.length === 1 ? (
              <AppText variant="caption" color="muted" style={styles.hint}>
                {t('stages.editor.hint')}
              </AppText>
            ) : null
          }
          maintainVisibleContentPosition={CONTENT_POSITION_OPTIONS}
        />
      </View>
      <RowToolbar state={state} height={metrics.rowHeight} updateEditor={updateEditor} />
    </Card>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  hint: { padding: spacing.md, fontSize: 14 },
});
