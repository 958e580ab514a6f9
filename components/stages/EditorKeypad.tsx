import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { selectNextCell, typeKey } from '../../src/core/regularity/stageEditor';
import { useBoxSize } from '../../src/hooks/useBoxSize';
import type { UpdateEditor } from '../../src/hooks/useStageEditor';
import { spacing, touchSize } from '../../src/theme';
import { Keypad } from '../keypad/Keypad';
import { AppText } from '../ui/AppText';
import { Icon } from '../ui/Icon';
import { TouchableCard } from '../ui/TouchableCard';

/** Four rows of keys and Next. With less height, as under a notice, Next moves beside the keys. */
const MIN_STACKED_HEIGHT = 5 * (touchSize.minimum + spacing.tile);

export function EditorKeypad({ updateEditor }: { updateEditor: UpdateEditor }): ReactElement {
  const { t } = useTranslation();
  const { size, onLayout } = useBoxSize();
  const isStacked = !size || size.height >= MIN_STACKED_HEIGHT;
  return (
    <View onLayout={onLayout} style={[styles.pane, !isStacked && styles.sideBySide]}>
      <Keypad
        hasDecimalKey
        onKeyPress={(key) => updateEditor((state) => typeKey(state, key))}
        style={styles.keypad}
      />
      <TouchableCard
        tone="tinted"
        aria-label={t('stages.editor.next')}
        onPress={() => updateEditor(selectNextCell)}
        style={[styles.next, isStacked && styles.stackedNext]}
      >
        {isStacked && (
          <AppText variant="strong" color="accent">
            {t('stages.editor.next')}
          </AppText>
        )}
        <Icon name="arrow-forward" size={20} color="accent" />
      </TouchableCard>
    </View>
  );
}

const styles = StyleSheet.create({
  pane: { flex: 1, gap: spacing.tile },
  sideBySide: { flexDirection: 'row' },
  keypad: { flex: 4.3 },
  next: { flexDirection: 'row', alignItems: 'center', justifyContent: 'center', gap: spacing.sm },
  stackedNext: { flex: 1 },
});
