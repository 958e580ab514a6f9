import type { ServiceContext } from '../context';
import type { RecordingService } from '../recording/recordingService';
import type { TripWriter } from '../recording/tripWriter';

export interface StageService {
  deleteStage(stageId: string): Promise<void>;
}

export function createStageService(
  { database }: ServiceContext,
  recording: RecordingService,
  writer: TripWriter,
): StageService {
  return {
    deleteStage: (stageId) =>
      database.write((connection) => connection.run('DELETE FROM stages WHERE id = ?', [stageId])),
  };
}
