import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { classifyDeviation } from '../../src/core/regularity/deviationStatus';
import { useAppStore } from '../../src/hooks/useAppStore';
import { useDashboardMetrics } from '../../src/hooks/useDashboardMetrics';
import { useIsSignalOutdated } from '../../src/hooks/useDashboardState';
import { useFormatter } from '../../src/hooks/useFormatter';
import { spacing } from '../../src/theme';
import { Card } from '../ui/Card';
import { FitText } from '../ui/FitText';
import { Icon } from '../ui/Icon';
import { DEVIATION_APPEARANCES } from './deviationAppearance';
import { DeviationBar } from './DeviationBar';

const SECONDS_SYMBOL = 's';

export function DeviationTile(): ReactElement {
  const { t } = useTranslation();
  const { scale, isLarge, isNarrow } = useDashboardMetrics();
  // Small enough for "+0.1" to fit, so that the digits keep their size around zero.
  const phoneFontSize = isNarrow ? 56 : 62;
  const { formatSignedNumber, formatSignedDistance, unit } = useFormatter();
  const status = useAppStore('readings', ({ deviation }) =>
    classifyDeviation(deviation?.timeS ?? 0),
  );
  const seconds = useAppStore('readings', ({ deviation }) =>
    formatSignedNumber(deviation?.timeS ?? 0, 1),
  );
  const distance = useAppStore('readings', ({ deviation }) =>
    formatSignedDistance(deviation?.distanceM ?? 0),
  );
  const isComplete = useAppStore('readings', ({ stage }) => stage?.phase === 'complete');
  const isOutdated = useIsSignalOutdated() && !isComplete;
  const { icon, color: statusColor } = DEVIATION_APPEARANCES[status];
  const color = isOutdated ? 'muted' : statusColor;

  return (
    <Card accessible style={[styles.tile, { padding: 10 * scale, paddingTop: spacing.xs * scale }]}>
      <View style={isLarge ? styles.stackedValues : styles.values}>
        <View style={[isLarge ? styles.stackedWords : styles.words, { gap: spacing.sm * scale }]}>
          <View style={styles.status}>
            <Icon name={icon} size={19 * scale} color={color} />
            <FitText
              testID="deviation-status"
              font="text"
              text={t(`common.deviation.${status}`)}
              color={color}
              maxFontSize={20 * scale}
              style={styles.flexible}
            />
          </View>
          <FitText
            testID="deviation-distance"
            text={distance}
            suffix={unit}
            suffixFontSize={13 * scale}
            maxFontSize={24 * scale}
          />
        </View>
        <FitText
          testID="deviation-seconds"
          align="right"
          text={seconds}
          suffix={SECONDS_SYMBOL}
          suffixColor={color}
          suffixFontSize={20 * scale}
          color={color}
          maxFontSize={isLarge ? 150 : phoneFontSize}
          style={styles.seconds}
        />
      </View>
      <DeviationBar color={color} />
    </Card>
  );
}

const styles = StyleSheet.create({
  tile: { flex: 1 },
  values: { flex: 1, flexDirection: 'row', gap: spacing.xs },
  words: { flex: 2, justifyContent: 'center' },
  stackedValues: { flex: 1 },
  stackedWords: { paddingTop: spacing.sm },
  status: { flexDirection: 'row', alignItems: 'center', gap: 2 },
  flexible: { flex: 1 },
  seconds: { flex: 3 },
});
