import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { spacing } from '../../src/theme';
import { AppText } from './AppText';
import { IconButton } from './IconButton';

interface DialogHeaderProps {
  title: string;
  caption?: string;
  onClose: () => void;
}

export function DialogHeader({ title, caption, onClose }: DialogHeaderProps): ReactElement {
  const { t } = useTranslation();
  return (
    <View style={styles.header}>
      <AppText role="heading" variant="title" numberOfLines={1} style={styles.title}>
        {title}
      </AppText>
      <AppText variant="caption" color="muted" style={styles.caption}>
        {caption}
      </AppText>
      <IconButton icon="close" label={t('common.close')} onPress={onClose} />
    </View>
  );
}

const styles = StyleSheet.create({
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    marginTop: -spacing.sm,
    marginRight: -spacing.sm,
  },
  title: { flexShrink: 1 },
  caption: { flexGrow: 1 },
});
