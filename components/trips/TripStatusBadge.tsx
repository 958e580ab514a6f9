import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { TripSummary } from '../../src/core/trip/summary';
import { isTripOpen } from '../../src/core/trip/trip';
import { useAppStore } from '../../src/hooks/useAppStore';
import type { ColorName } from '../../src/theme';
import type { IconName } from '../ui/Icon';
import { StatusBadge } from '../ui/StatusBadge';

type BadgeStatus = 'recording' | 'paused' | 'unsaved';

const APPEARANCES: Record<BadgeStatus, { icon: IconName; color: ColorName }> = {
  recording: { icon: 'ellipse', color: 'success' },
  paused: { icon: 'pause', color: 'warning' },
  unsaved: { icon: 'alert-circle', color: 'danger' },
};

/** Renders nothing for a trip that is stored as finished. */
export function TripStatusBadge({ trip }: { trip: TripSummary }): ReactElement | null {
  const { t } = useTranslation();
  const status = useAppStore('session', ({ trip: openTrip }): BadgeStatus => {
    if (openTrip.id !== trip.id) return 'unsaved';
    return openTrip.status === 'recording' ? 'recording' : 'paused';
  });
  if (!isTripOpen(trip)) return null;
  const label = status === 'unsaved' ? t('trips.unsaved.status') : t(`common.status.${status}`);
  return <StatusBadge {...APPEARANCES[status]} label={label} />;
}
