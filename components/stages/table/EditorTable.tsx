import { FlashList, type FlashListRef } from '@shopify/flash-list';
import { useCallback, useEffect, useMemo, useRef, type ReactElement } from 'react';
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
import { useBoxSize } from '../../../src/hooks/useBoxSize';
import type { UpdateEditor } from '../../../src/hooks/useStageEditor';
import { Card } from '../../ui/Card';
import { RowToolbar } from './RowToolbar';
import { TableHeader } from './TableHeader';
import { useEditorMetrics } from './tableLayout';
import { TableRow } from './TableRow';

/** Rows are identified by their index, so there is no content position to maintain. */
const CONTENT_POSITION_OPTIONS = { disabled: true };

interface EditorTableProps {
  state: EditorState;
  validation: RowValidation;
  updateEditor: UpdateEditor;
}

/** Scrolls no further than needed, so that a row does not move from under the finger. */
function revealRow(list: FlashListRef<DraftRow>, rowIndex: number, listHeight: number): void {
  const layout = list.getLayout(rowIndex);
  if (!layout) return;
  const top = layout.y - list.getAbsoluteLastScrollOffset();
  if (top >= 0 && top + layout.height <= listHeight) return;
  void list.scrollToIndex({ index: rowIndex, viewPosition: top < 0 ? 0 : 1 });
}

export function EditorTable({ state, validation, updateEditor }: EditorTableProps): ReactElement {
  const metrics = useEditorMetrics();
  const listRef = useRef<FlashListRef<DraftRow>>(null);
  const { size, onLayout } = useBoxSize();
  const { cell, input, draft } = state;
  const { rows, unit } = draft;
  const { problems, validRows } = validation;
  const arrivalTimesS = useMemo(() => listArrivalTimesS(validRows, unit), [validRows, unit]);
  const handleSelectCell = useCallback(
    (address: CellAddress) => updateEditor((current) => selectCell(current, address)),
    [updateEditor],
  );

  useEffect(() => {
    // A row that was just added, or that gained an error, is measured before the next frame.
    const frameId = requestAnimationFrame(() => {
      if (listRef.current && size) revealRow(listRef.current, state.cell.rowIndex, size.height);
    });
    return () => cancelAnimationFrame(frameId);
  }, [state, size]);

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
          maintainVisibleContentPosition={CONTENT_POSITION_OPTIONS}
        />
      </View>
      <RowToolbar state={state} height={metrics.rowHeight} updateEditor={updateEditor} />
    </Card>
  );
}

const styles = StyleSheet.create({ fill: { flex: 1 } });
