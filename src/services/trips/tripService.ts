import type { ServiceContext } from '../context';
import type { TripWriter } from '../recording/tripWriter';

export interface TripService {
  renameTrip(tripId: string, name: string): Promise<void>;
}

export function createTripService({ database }: ServiceContext, writer: TripWriter): TripService {
  return {
    async renameTrip(tripId, name) {
      await writer.flush();
      await database.write((connection) =>
        connection.run('UPDATE trips SET name = ? WHERE id = ?', [name, tripId]),
      );
    },
  };
}
