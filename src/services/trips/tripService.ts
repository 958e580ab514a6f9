import { removeInvalidCharacters } from '../../core/export/xml';
import { summarizeTrip, type TripSummary } from '../../core/trip/summary';
import { listSampleIndexes, type SampledPoint } from '../../core/trip/trackSample';
import { isTripOpen } from '../../core/trip/trip';
import type { Waypoint } from '../../core/trip/waypoint';
import { MAX_WAYPOINT_TEXT_LENGTH } from '../../core/trip/waypointText';
import type { Query } from '../../db/database';
import { listPointsByIndex } from '../../db/repositories/trackRepository';
import {
  deleteTrip,
  findTrip,
  listTrips,
  updateTripName,
} from '../../db/repositories/tripRepository';
import {
  deleteWaypoint,
  listWaypoints,
  updateWaypointText,
} from '../../db/repositories/waypointRepository';
import type { ServiceContext } from '../context';
import type { TripWriter } from '../recording/tripWriter';

export interface TripDetail {
  summary: TripSummary;
  waypoints: Waypoint[];
}

export interface TripService {
  /** The open trip first, then the newest. Reads no track points. */
  listTrips(): Promise<TripSummary[]>;
  /** Null while a failed write keeps the trip, or the fact that it finished, out of the database. */
  loadTripDetail(tripId: string): Promise<TripDetail | null>;
  /** At most 1,000 points, whatever the length of the trip. */
  loadTrackSample(tripId: string): Promise<SampledPoint[]>;
  renameTrip(tripId: string, name: string): Promise<void>;
  /** Rejects for the open trip. */
  deleteTrip(tripId: string): Promise<void>;
  setWaypointText(waypointId: string, text: string): Promise<void>;
  deleteWaypoint(waypointId: string): Promise<void>;
}

export function createTripService(
  { database, stores }: ServiceContext,
  writer: TripWriter,
): TripService {
  const isCurrentTrip = (tripId: string): boolean => stores.session.getState().trip.id === tripId;

  async function readAfterFlush<Result>(query: Query<Result>): Promise<Result> {
    await writer.flush();
    return database.read(query);
  }

  async function writeAfterFlush(query: Query<void>): Promise<void> {
    await writer.flush();
    await database.write(query);
  }

  return {
    async listTrips() {
      const trips = await readAfterFlush(listTrips);
      const { trip } = stores.session.getState();
      if (!isTripOpen(trip) || trips.some(({ id }) => id === trip.id)) return trips;
      // The disk has been full since the open trip started.
      const waypointCount = trip.nextWaypointNumber - 1;
      return [summarizeTrip(trip, { name: trip.initialName, waypointCount }), ...trips];
    },

    loadTripDetail: (tripId) =>
      readAfterFlush(async (connection) => {
        const summary = await findTrip(connection, tripId);
        if (!summary || (isTripOpen(summary) && !isCurrentTrip(tripId))) return null;
        return { summary, waypoints: await listWaypoints(connection, tripId) };
      }),

    loadTrackSample: (tripId) =>
      readAfterFlush(async (connection) => {
        const pointCount = (await findTrip(connection, tripId))?.pointCount ?? 0;
        return listPointsByIndex(connection, tripId, listSampleIndexes(pointCount));
      }),

    // Control characters are removed from text before it is stored: SQLite ends text at a NUL.
    renameTrip: (tripId, name) =>
      writeAfterFlush((connection) =>
        updateTripName(connection, tripId, removeInvalidCharacters(name)),
      ),

    async setWaypointText(waypointId, text) {
      if (text.length > MAX_WAYPOINT_TEXT_LENGTH) {
        throw new Error(
          `Waypoint text has length ${text.length}, above ${MAX_WAYPOINT_TEXT_LENGTH}`,
        );
      }
      await writeAfterFlush((connection) =>
        updateWaypointText(connection, waypointId, removeInvalidCharacters(text)),
      );
    },

    async deleteTrip(tripId) {
      if (isCurrentTrip(tripId)) throw new Error(`tripId ${tripId} is open and cannot be deleted`);
      // Discarded first, so that no pending write can insert the trip again.
      writer.discard(tripId);
      await writeAfterFlush((connection) => deleteTrip(connection, tripId));
      // The deletion may have freed the space that other unsaved changes need.
      await writer.flush();
    },

    deleteWaypoint: (waypointId) =>
      writeAfterFlush((connection) => deleteWaypoint(connection, waypointId)),
  };
}
