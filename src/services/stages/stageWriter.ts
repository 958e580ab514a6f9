import { Mutex } from 'async-mutex';
import { createStore, type StoreApi } from 'zustand/vanilla';
import type { StageDraft } from '../../core/regularity/stage';
import { deleteStage, saveStage } from '../../db/repositories/stageRepository';
import type { ServiceContext } from '../context';

/** Keeps every edit in memory until it is stored, also after the editor has closed. */
export interface StageWriter {
  status: StoreApi<{ hasFailed: boolean }>;
  unsavedStages: ReadonlyMap<string, StageDraft>;
  /** Edits that arrive during a write are merged into the next one. */
  saveStage(stage: StageDraft): Promise<void>;
  /** Never rejects: a failure sets `status`, and the next flush repeats the write. */
  flush(): Promise<void>;
  deleteStage(stageId: string): Promise<void>;
}

export function createStageWriter({ database, platform }: ServiceContext): StageWriter {
  const mutex = new Mutex();
  const status = createStore(() => ({ hasFailed: false }));
  const unsavedStages = new Map<string, StageDraft>();

  function flush(): Promise<void> {
    return mutex.runExclusive(async () => {
      try {
        for (const stage of [...unsavedStages.values()]) {
          await database.write((connection) => saveStage(connection, stage));
          if (unsavedStages.get(stage.id) === stage) unsavedStages.delete(stage.id);
        }
        status.setState({ hasFailed: false });
      } catch (error) {
        platform.logError(error);
        status.setState({ hasFailed: true });
      }
    });
  }

  return {
    status,
    unsavedStages,
    flush,
    saveStage(stage) {
      unsavedStages.set(stage.id, stage);
      return flush();
    },
    async deleteStage(stageId) {
      await mutex.runExclusive(async () => {
        await database.write((connection) => deleteStage(connection, stageId));
        unsavedStages.delete(stageId);
      });
      await flush();
    },
  };
}
