import { EXPORT_FORMAT_NAMES } from '../../src/core/export/formats';
import type { Services } from '../../src/services/createServices';
import type { Track } from './trackFile';

/** Taps Waypoint and types `note`. As in the app, a tap with no current fix is refused. */
export async function addTrackWaypoint(
  { instruments, stores, trips }: Services,
  { fixIndex, note }: Track['waypoints'][number],
): Promise<void> {
  const { id: tripId, nextWaypointNumber } = stores.session.getState().trip;
  instruments.addWaypoint();
  const waypoint = (await trips.loadTripDetail(tripId))?.waypoints.at(-1);
  if (waypoint?.sequenceNumber !== nextWaypointNumber) {
    throw new Error(`The waypoint at fixIndex ${fixIndex} was refused: there is no current fix`);
  }
  await trips.setWaypointText(waypoint.id, note);
}

/** Finishes the open trip and exports it in every format. */
export async function exportTrip(
  { exports, recording, trips }: Services,
  name: string,
): Promise<void> {
  const tripId = await recording.finishTrip();
  await trips.renameTrip(tripId, name);
  for (const formatName of EXPORT_FORMAT_NAMES) {
    await exports.shareTrip(tripId, { formatName, includesTrack: true, includesWaypoints: true });
  }
}
