import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useStore } from 'zustand';
import { useServices } from '../../src/hooks/useServices';
import { spacing, touchSize } from '../../src/theme';
import { Notice } from '../ui/Notice';

export function SaveFailureNotice(): ReactElement | null {
  const { t } = useTranslation();
  const { stages } = useServices();
  const hasFailed = useStore(stages.saveStatus, (status) => status.hasFailed);
  if (!hasFailed) return null;
  return (
    <View style={styles.box}>
      <Notice
        tone="danger"
        title={t('stages.saveFailed.title')}
        body={t('stages.saveFailed.body')}
        action={{ label: t('common.retry'), onPress: () => void stages.retryFailedSaves() }}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  box: { height: touchSize.driving, marginTop: spacing.tile },
});
