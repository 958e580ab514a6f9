import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import {
  FACTOR_DECIMAL_COUNT,
  MAX_CALIBRATION_FACTOR,
  MIN_CALIBRATION_DISTANCE_M,
  MIN_CALIBRATION_FACTOR,
  type FactorResult,
} from '../../src/core/calibration/factor';
import { convertToMeters } from '../../src/core/units';
import { useColors } from '../../src/hooks/useColors';
import { useFormatter } from '../../src/hooks/useFormatter';
import { useSafeWindow } from '../../src/hooks/useSafeWindow';
import { spacing } from '../../src/theme';
import { AppText } from '../ui/AppText';
import { Card } from '../ui/Card';
import { FitText } from '../ui/FitText';
import { Icon } from '../ui/Icon';
import { LARGE_LABEL_STYLE } from './StepCard';

const ERROR_STATUSES: readonly FactorResult['status'][] = ['signalLost', 'tooShort', 'outOfRange'];

/** The resulting factor and what it means, or else what to do next. */
export function FactorCard({ result }: { result: FactorResult }): ReactElement {
  const { t } = useTranslation();
  const colors = useColors();
  const { formatNumber, formatDistance, formatHeight, heightSymbol, unit } = useFormatter();
  const { isLarge } = useSafeWindow();
  const hasError = ERROR_STATUSES.includes(result.status);
  const color = hasError ? 'danger' : 'muted';

  function describeResult(): string {
    if (result.status !== 'valid') {
      return t(`settings.calibration.status.${result.status}`, {
        distance: `${formatDistance(MIN_CALIBRATION_DISTANCE_M, 3)}\u00a0${unit}`,
        min: formatNumber(MIN_CALIBRATION_FACTOR, 3),
        max: formatNumber(MAX_CALIBRATION_FACTOR, 3),
      });
    }
    const changeM = convertToMeters(result.factor - 1, unit);
    const change = formatHeight(Math.abs(changeM));
    if (change === '0') return t('settings.calibration.effect.none');
    return t(
      changeM > 0 ? 'settings.calibration.effect.more' : 'settings.calibration.effect.less',
      {
        change: `${change} ${heightSymbol}`,
        unit,
      },
    );
  }

  return (
    <Card
      aria-live="polite"
      tone={result.status === 'valid' ? 'tinted' : 'card'}
      style={[styles.card, hasError && { borderColor: colors.danger }]}
    >
      {'factor' in result ? (
        <View style={styles.factor}>
          <AppText variant="label" color="muted" style={isLarge && LARGE_LABEL_STYLE}>
            {t('settings.calibration.newFactor')}
          </AppText>
          <FitText
            testID="calibration-factor"
            text={formatNumber(result.factor, FACTOR_DECIMAL_COUNT)}
            color={hasError ? 'danger' : 'text'}
            maxFontSize={isLarge ? 120 : 56}
          />
        </View>
      ) : (
        <Icon
          name={hasError ? 'alert-circle-outline' : 'information-circle-outline'}
          size={28}
          color={color}
        />
      )}
      <AppText color={color} style={[styles.message, { fontSize: isLarge ? 24 : 14 }]}>
        {describeResult()}
      </AppText>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { flex: 1.2, flexDirection: 'row', alignItems: 'center', gap: 12, paddingHorizontal: 12 },
  factor: { flex: 4, gap: spacing.xs },
  message: { flex: 5 },
});
