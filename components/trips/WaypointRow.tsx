import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { formatClockMinute } from '../../src/core/format/duration';
import type { Waypoint } from '../../src/core/trip/waypoint';
import { useColors } from '../../src/hooks/useColors';
import { useFormatter } from '../../src/hooks/useFormatter';
import { usePositionText } from '../../src/hooks/usePositionText';
import { radius, spacing } from '../../src/theme';
import { AppText } from '../ui/AppText';
import { FitText } from '../ui/FitText';
import { Icon } from '../ui/Icon';
import { Touchable } from '../ui/Touchable';
import { joinDetails } from './joinDetails';

interface WaypointRowProps {
  waypoint: Waypoint;
  onPress: () => void;
}

export function WaypointRow({ waypoint, onPress }: WaypointRowProps): ReactElement {
  const { t } = useTranslation();
  const colors = useColors();
  const { formatDistance, unit } = useFormatter();
  const position = usePositionText(waypoint);
  return (
    <Touchable
      testID="waypoint-row"
      onPress={onPress}
      style={[styles.row, { borderTopColor: colors.border }]}
    >
      <View style={[styles.number, { backgroundColor: colors.accentTint }]}>
        <FitText
          align="center"
          color="accent"
          text={String(waypoint.sequenceNumber)}
          maxFontSize={20}
        />
      </View>
      <View style={styles.text}>
        <AppText testID="user-text" variant="strong" numberOfLines={1}>
          {waypoint.text || t('trips.waypoint.title', { number: waypoint.sequenceNumber })}
        </AppText>
        <AppText variant="caption" color="muted">
          {joinDetails([
            t('trips.waypoint.note', { number: waypoint.noteNumber }),
            formatClockMinute(waypoint.timestampMs),
            `${formatDistance(waypoint.totalDistanceM)} ${unit}`,
          ])}
        </AppText>
        <AppText variant="caption" color="muted">
          {position}
        </AppText>
      </View>
      <Icon name="chevron-forward" size={16} color="muted" />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    paddingVertical: 10,
    paddingLeft: spacing.sm,
    paddingRight: spacing.xs,
    borderTopWidth: 1,
  },
  number: {
    width: 36,
    height: 36,
    justifyContent: 'center',
    padding: 2,
    borderRadius: radius.card,
  },
  text: { flex: 1, marginLeft: spacing.sm },
});
