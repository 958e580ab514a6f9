import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import type { TileId } from '../../../src/core/settings/tiles';
import { useDashboardMetrics } from '../../../src/hooks/useDashboardMetrics';
import { useIsGpsAvailable } from '../../../src/hooks/useDashboardState';
import { spacing, type ColorName } from '../../../src/theme';
import { FitText } from '../../ui/FitText';
import { TileLabel } from '../TileLabel';

interface TileValueProps {
  tileId: TileId;
  text: string;
  /** Replaces the tile's name. */
  label?: string;
  labelColor?: ColorName;
  suffix?: string;
  color?: ColorName;
  /** A value between buttons is centred and needs less padding. */
  isBetweenButtons?: boolean;
}

/** The label and value of a secondary tile. */
export function TileValue({
  tileId,
  text,
  label,
  labelColor,
  suffix,
  color,
  isBetweenButtons = false,
}: TileValueProps): ReactElement {
  const { t } = useTranslation();
  const { scale, isNarrow } = useDashboardMetrics();
  const align = isBetweenButtons ? 'center' : 'left';
  const paddingHorizontal = isBetweenButtons ? 2 : (isNarrow ? 7 : 10) * scale;
  return (
    <View accessible style={[styles.content, { paddingHorizontal }]}>
      <TileLabel align={align} color={labelColor} label={label ?? t(`common.tile.${tileId}`)} />
      <FitText
        testID={`${tileId}-value`}
        align={align}
        text={text}
        suffix={suffix}
        color={color}
        suffixFontSize={12 * scale}
        maxFontSize={42 * scale}
        style={{ flexShrink: 1, height: 38 * scale }}
      />
    </View>
  );
}

/** A value that comes from the receiver, and reads "No GPS" while location is unavailable. */
export function GpsTileValue(props: TileValueProps): ReactElement {
  const { t } = useTranslation();
  if (useIsGpsAvailable()) return <TileValue {...props} />;
  return (
    <TileValue
      {...props}
      text={t('dashboard.signal.unavailable')}
      suffix={undefined}
      color="muted"
    />
  );
}

const styles = StyleSheet.create({
  content: {
    flex: 1,
    justifyContent: 'center',
    gap: 2,
    paddingTop: spacing.tile,
    paddingBottom: spacing.xs,
  },
});
