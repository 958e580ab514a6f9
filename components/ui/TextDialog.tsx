import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { TextInput } from 'react-native-paper';
import { useColors } from '../../src/hooks/useColors';
import { useServices } from '../../src/hooks/useServices';
import { radius, spacing } from '../../src/theme';
import { AppText, MAX_FONT_SCALE } from './AppText';
import { Button } from './Button';
import { Dialog } from './Dialog';

interface TextDialogProps {
  title: string;
  initialText: string;
  maxLength: number;
  isRequired?: boolean;
  /** Gets the trimmed text. If it rejects, the dialog stays open with the text and an error. */
  onSave: (text: string) => Promise<void>;
  onClose: () => void;
}

/** Two rows at the top of the window, which is all that a landscape keyboard leaves visible. */
export function TextDialog(props: TextDialogProps): ReactElement {
  return (
    <Dialog position="top" maxWidth={720} onDismiss={props.onClose}>
      <TextForm {...props} />
    </Dialog>
  );
}

/** A controlled input keeps its cursor position only if its state is inside the dialog's portal. */
function TextForm({
  title,
  initialText,
  maxLength,
  isRequired = false,
  onSave,
  onClose,
}: TextDialogProps): ReactElement {
  const { t } = useTranslation();
  const colors = useColors();
  const { platform } = useServices();
  const [text, setText] = useState(initialText);
  const [errorMessage, setErrorMessage] = useState<string | null>(null);
  const [isSaving, setIsSaving] = useState(false);

  async function saveText(): Promise<void> {
    if (isRequired && text.trim() === '') return setErrorMessage(t('common.textRequired'));
    setIsSaving(true);
    try {
      await onSave(text.trim());
      onClose();
    } catch (error) {
      platform.logError(error);
      setErrorMessage(t('common.saveFailed'));
      setIsSaving(false);
    }
  }

  return (
    <>
      <View style={styles.row}>
        <AppText role="heading" variant="strong">
          {title}
        </AppText>
        <AppText aria-live="polite" variant="caption" color="danger" style={styles.flexible}>
          {errorMessage}
        </AppText>
        <AppText variant="caption" color="muted">{`${text.length} / ${maxLength}`}</AppText>
      </View>
      <View style={styles.row}>
        <TextInput
          aria-label={title}
          mode="outlined"
          autoFocus
          disableFullscreenUI
          returnKeyType="done"
          error={errorMessage !== null}
          maxFontSizeMultiplier={MAX_FONT_SCALE}
          maxLength={maxLength}
          value={text}
          onChangeText={setText}
          onSubmitEditing={() => void saveText()}
          outlineStyle={styles.outline}
          style={[styles.input, { backgroundColor: colors.background }]}
        />
        <Button label={t('common.cancel')} onPress={onClose} />
        <Button
          tone="primary"
          label={t('common.save')}
          disabled={isSaving}
          onPress={() => void saveText()}
        />
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  flexible: { flex: 1 },
  input: { flex: 1, height: 48 },
  outline: { borderRadius: radius.card },
});
