import { Mutex } from 'async-mutex';
import type { Trip } from '../../core/trip/trip';
import type { Query } from '../../db/database';
import {
  saveStageRun,
  saveStageSample,
  saveTrackPoint,
  saveTrip,
} from '../../db/repositories/recordingRepository';
import type { ServiceContext } from '../context';

/** Keeps every change in memory until a transaction has stored it. */
export interface TripWriter {
  enqueue(previousTrip: Trip, trip: Trip, extraQuery?: Query<void>): void;
  /** Never rejects: a failure sets the `tripWrite` fault, and the next flush repeats the write. */
  flush(): Promise<void>;
  /** Drops the unsaved changes of a trip that is being deleted. */
  discard(tripId: string): void;
}

interface UnsavedChanges {
  trip: Trip;
  queries: Query<void>[];
}

export function createTripWriter({ database, platform, stores }: ServiceContext): TripWriter {
  const mutex = new Mutex();
  const changesByTripId = new Map<string, UnsavedChanges>();

  async function writeChanges(changes: UnsavedChanges): Promise<void> {
    const { trip } = changes;
    const queries = [...changes.queries];
    await database.write(async (connection) => {
      await saveTrip(connection, trip);
      for (const query of queries) await query(connection);
    });
    // Changes that were enqueued during the transaction remain.
    changes.queries.splice(0, queries.length);
    if (changes.trip === trip) changesByTripId.delete(trip.id);
  }

  function setFault(hasFailed: boolean): void {
    if (stores.faults.getState().tripWrite !== hasFailed) {
      stores.faults.setState({ tripWrite: hasFailed });
    }
  }

  return {
    enqueue(previousTrip, trip, extraQuery) {
      const changes = changesByTripId.get(trip.id) ?? { trip, queries: [] };
      changes.trip = trip;
      changes.queries.push(...listRecordQueries(previousTrip, trip));
      if (extraQuery) changes.queries.push(extraQuery);
      changesByTripId.set(trip.id, changes);
    },
    flush: () =>
      mutex.runExclusive(async () => {
        try {
          // In insertion order, so that a finished trip is stored before the next one opens.
          for (const changes of [...changesByTripId.values()]) await writeChanges(changes);
          setFault(false);
        } catch (error) {
          platform.logError(error);
          setFault(true);
        }
      }),
    discard: (tripId) => void changesByTripId.delete(tripId),
  };
}

/** The rows, besides the trip's own, that a change of the trip creates. */
function listRecordQueries(previousTrip: Trip, trip: Trip): Query<void>[] {
  const queries: Query<void>[] = [];
  const { id: tripId, trackTail, stageRun } = trip;
  if (trackTail && trackTail !== previousTrip.trackTail) {
    queries.push((connection) => saveTrackPoint(connection, tripId, trackTail.point));
  }
  if (!stageRun) return queries;

  const previousRun = previousTrip.stageRun;
  if (stageRun.table !== previousRun?.table || stageRun.resultS !== previousRun.resultS) {
    queries.push((connection) => saveStageRun(connection, tripId, stageRun));
  }
  const { lastSample } = stageRun;
  if (lastSample && lastSample !== previousRun?.lastSample) {
    queries.push((connection) => saveStageSample(connection, stageRun.id, lastSample));
  }
  return queries;
}
