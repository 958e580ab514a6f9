import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { UNKNOWN_VALUE } from '../../../src/core/format/formatter';
import { formatCoordinates } from '../../../src/core/geo/coordinates';
import { formatHeading, getCompassPoint } from '../../../src/core/geo/heading';
import { MIN_MOVING_SPEED_MPS } from '../../../src/core/gps/fix';
import { useAppStore } from '../../../src/hooks/useAppStore';
import { useIsSignalOutdated } from '../../../src/hooks/useDashboardState';
import { useFormatter } from '../../../src/hooks/useFormatter';
import { useServices } from '../../../src/hooks/useServices';
import { Touchable } from '../../ui/Touchable';
import { GpsTileValue } from './TileValue';

export function AltitudeValue(): ReactElement {
  const { formatHeight, heightSymbol } = useFormatter();
  const text = useAppStore('session', ({ receiver }) =>
    formatHeight(receiver.odometer?.lastFix.altM ?? null),
  );
  const color = useIsSignalOutdated() ? 'muted' : 'text';
  return <GpsTileValue tileId="altitude" text={text} suffix={heightSymbol} color={color} />;
}

export function HeadingValue(): ReactElement {
  const { t } = useTranslation();
  const headingDeg = useAppStore('session', ({ receiver }) =>
    receiver.headingDeg === null ? null : Math.round(receiver.headingDeg),
  );
  const isMoving = useAppStore(
    'session',
    ({ receiver }) => (receiver.speedMps ?? 0) >= MIN_MOVING_SPEED_MPS,
  );
  const isOutdated = useIsSignalOutdated();
  return (
    <GpsTileValue
      tileId="heading"
      text={headingDeg === null ? UNKNOWN_VALUE : formatHeading(headingDeg)}
      suffix={
        headingDeg === null ? undefined : t(`dashboard.compass.${getCompassPoint(headingDeg)}`)
      }
      color={isMoving && !isOutdated ? 'text' : 'muted'}
    />
  );
}

export function SatellitesValue(): ReactElement {
  const text = useAppStore('location', ({ satellites }) =>
    satellites ? `${satellites.usedCount} / ${satellites.inViewCount}` : UNKNOWN_VALUE,
  );
  return <GpsTileValue tileId="satellites" text={text} />;
}

export function CoordinatesValue(): ReactElement {
  const { t } = useTranslation();
  const { instruments, reportError } = useServices();
  const format = useAppStore('settings', (settings) => settings.coordinateFormat);
  const text = useAppStore('session', ({ receiver: { odometer } }) =>
    odometer ? formatCoordinates(odometer.lastFix, format) : null,
  );
  const isOutdated = useIsSignalOutdated();
  const copyCoordinates = (): void => void instruments.copyCoordinates().catch(reportError);
  return (
    <Touchable
      testID="coordinates-tile"
      accessibilityHint={t('dashboard.coordinates.hint')}
      accessibilityActions={[{ name: 'longpress', label: t('dashboard.coordinates.copy') }]}
      onAccessibilityAction={copyCoordinates}
      onLongPress={copyCoordinates}
      onPress={instruments.cycleCoordinateFormat}
      style={styles.target}
    >
      <GpsTileValue
        tileId="coordinates"
        label={`${t('common.tile.coordinates')} · ${format}`}
        text={text ?? UNKNOWN_VALUE}
        color={isOutdated ? 'muted' : 'text'}
      />
    </Touchable>
  );
}

const styles = StyleSheet.create({ target: { flex: 1 } });
