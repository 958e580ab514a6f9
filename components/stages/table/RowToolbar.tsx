import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import {
  appendRow,
  canAddRow,
  deleteSelectedRow,
  insertRow,
  undoEdit,
  type EditorState,
} from '../../../src/core/regularity/stageEditor';
import { useColors } from '../../../src/hooks/useColors';
import type { UpdateEditor } from '../../../src/hooks/useStageEditor';
import { spacing } from '../../../src/theme';
import { AppText } from '../../ui/AppText';
import { Icon } from '../../ui/Icon';
import { IconButton } from '../../ui/IconButton';
import { Touchable } from '../../ui/Touchable';

interface RowToolbarProps {
  state: EditorState;
  height: number;
  updateEditor: UpdateEditor;
}

export function RowToolbar({ state, height, updateEditor }: RowToolbarProps): ReactElement {
  const { t } = useTranslation();
  const colors = useColors();
  return (
    <View style={[styles.toolbar, { borderTopColor: colors.border }]}>
      <Touchable
        aria-label={t('stages.editor.addRow')}
        disabled={!canAddRow(state)}
        onPress={() => updateEditor(appendRow)}
        style={[styles.action, styles.addAction, { height }]}
      >
        <Icon name="add" size={20} color="accent" />
        <AppText variant="strong" color="accent" style={styles.label}>
          {t('stages.editor.addRow')}
        </AppText>
      </Touchable>
      <Touchable
        aria-label={t('stages.editor.insertRow')}
        disabled={!canAddRow(state)}
        onPress={() => updateEditor((current) => insertRow(current, current.cell.rowIndex))}
        style={styles.action}
      >
        <AppText variant="strong" style={styles.label}>
          {t('stages.editor.insert')}
        </AppText>
      </Touchable>
      <IconButton
        icon="trash-outline"
        iconSize={22}
        label={t('stages.editor.deleteRow')}
        onPress={() => updateEditor(deleteSelectedRow)}
        style={{ width: height }}
      />
      <IconButton
        icon="arrow-undo-outline"
        iconSize={22}
        label={t('stages.editor.undo')}
        disabled={state.undoStack.length === 0}
        onPress={() => updateEditor(undoEdit)}
        style={{ width: height }}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  toolbar: { flexDirection: 'row', borderTopWidth: 1 },
  action: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.xs,
    paddingHorizontal: spacing.sm,
  },
  addAction: { flex: 1 },
  label: { flexShrink: 1, fontSize: 15 },
});
