import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import type { ImportError } from '../../../src/core/tableImport/importError';
import { useColors } from '../../../src/hooks/useColors';
import { useFormatter } from '../../../src/hooks/useFormatter';
import { spacing } from '../../../src/theme';
import { AppText } from '../../ui/AppText';
import { Card } from '../../ui/Card';
import { Icon } from '../../ui/Icon';
import { describeProblem } from '../stageText';

/** `error` is null if the file or the clipboard could not be read at all. */
export function ImportFailure({ error }: { error: ImportError | null }): ReactElement {
  const { t } = useTranslation();
  const colors = useColors();
  const formatter = useFormatter();

  function describeLocation(): string {
    if (!error?.rowNumber) return t('stages.import.failed');
    const { rowNumber: number, cellText: text } = error;
    return text
      ? t('stages.import.failedCell', { number, text })
      : t('stages.import.failedRow', { number });
  }

  return (
    <Card role="alert" style={[styles.card, { borderColor: colors.danger }]}>
      <Icon name="alert-circle-outline" size={28} color="danger" />
      <View style={styles.text}>
        <AppText testID="user-text" variant="strong" color="danger" numberOfLines={1}>
          {describeLocation()}
        </AppText>
        <AppText>
          {error ? describeProblem(error.cause, formatter, t) : t('stages.import.unreadable')}
        </AppText>
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { flexGrow: 1, flexDirection: 'row', alignItems: 'center', gap: 12, padding: 12 },
  text: { flex: 1, gap: spacing.xs },
});
