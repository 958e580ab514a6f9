import { useNavigation } from '@react-navigation/native';
import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { SafeAreaView } from 'react-native-safe-area-context';
import { useAppStore } from '../../src/hooks/useAppStore';
import { getVisibleFault } from '../../src/store/interaction';
import { spacing, touchSize } from '../../src/theme';
import { AppText } from './AppText';
import { FaultNotice } from './FaultNotice';
import { IconButton } from './IconButton';

interface ScreenProps {
  title: string;
  /** Follows the title, such as a rename button or a date. */
  titleAccessory?: ReactNode;
  /** At the right end of the header. */
  actions?: ReactNode;
  children: ReactNode;
}

/** The frame of every screen that opens over the dashboard. */
export function Screen({ title, titleAccessory, actions, children }: ScreenProps): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const fault = useAppStore('faults', getVisibleFault);
  return (
    <SafeAreaView style={styles.screen}>
      <View style={styles.header}>
        <IconButton
          icon="arrow-back"
          color="accent"
          label={t('common.back')}
          onPress={() => navigation.goBack()}
        />
        <View style={styles.titleGroup}>
          <AppText
            role="heading"
            variant="title"
            color="accent"
            numberOfLines={1}
            style={styles.title}
          >
            {title}
          </AppText>
          {titleAccessory}
        </View>
        {actions}
      </View>
      <View style={styles.body}>{children}</View>
      {fault && (
        <View style={styles.fault}>
          <FaultNotice fault={fault} />
        </View>
      )}
    </SafeAreaView>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1 },
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    paddingVertical: spacing.xs,
    paddingLeft: spacing.xs,
    paddingRight: spacing.md,
  },
  titleGroup: { flex: 1, flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  title: { flexShrink: 1 },
  body: { flex: 1, paddingHorizontal: spacing.md, paddingBottom: spacing.sm },
  fault: { height: touchSize.driving, marginHorizontal: spacing.md, marginBottom: spacing.sm },
});
