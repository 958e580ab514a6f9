import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { classifyDeviation } from '../../../src/core/regularity/deviationStatus';
import { useFormatter } from '../../../src/hooks/useFormatter';
import { DEVIATION_APPEARANCES } from '../../dashboard/deviationAppearance';
import { AppText } from '../../ui/AppText';
import { Icon } from '../../ui/Icon';

interface DeviationTextProps {
  /** Positive when ahead. */
  deviationS: number;
  fontSize: number;
}

export function DeviationText({ deviationS, fontSize }: DeviationTextProps): ReactElement {
  const { t } = useTranslation();
  const { formatSignedNumber } = useFormatter();
  const { icon, color } = DEVIATION_APPEARANCES[classifyDeviation(deviationS)];
  return (
    <View style={styles.row}>
      <Icon name={icon} size={fontSize * 0.7} color={color} />
      <AppText variant="number" color={color} style={{ fontSize }}>
        {t('stages.review.seconds', { seconds: formatSignedNumber(deviationS, 1) })}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({ row: { flexDirection: 'row', alignItems: 'center', gap: 3 } });
