import { convertToDeviations, type DeviationSample } from '../../core/regularity/runReview';
import { BLANK_ROW, STAGE_LIMITS, type StageDraft } from '../../core/regularity/stage';
import { convertToStage, hasChangedTable } from '../../core/regularity/stageValidation';
import type { DistanceUnit } from '../../core/units';
import { findStage, listStages } from '../../db/repositories/stageRepository';
import {
  listRuns,
  listRunSamples,
  type RecordedRun,
} from '../../db/repositories/stageRunRepository';
import type { ServiceContext } from '../context';
import type { RecordingService } from '../recording/recordingService';
import type { TripWriter } from '../recording/tripWriter';
import { createStageWriter, type StageWriter } from './stageWriter';
import { importTable, type TableImport, type TableSource } from './tableSources';

export interface StageService {
  saveStatus: StageWriter['status'];
  /** Includes edits that could not be stored yet, as does `findStage`. */
  listStages(): Promise<StageDraft[]>;
  findStage(stageId: string): Promise<StageDraft | null>;
  /** Resolves with the new id. Omitted values get a numbered name, the set unit and a blank row. */
  createStage(values?: Partial<Omit<StageDraft, 'id'>>): Promise<string>;
  duplicateStage(stage: StageDraft): Promise<string>;
  /** Leaves a run of the stage alone. Never rejects: a failure sets `saveStatus`. */
  saveStage(stage: StageDraft): Promise<void>;
  retryFailedSaves(): Promise<void>;
  deleteStage(stageId: string): Promise<void>;
  /** True if `stage` is running with a table other than this one. */
  hasUnappliedChanges(stage: StageDraft): boolean;
  /** Returns false, and changes nothing, if a row has a problem. */
  applyToRunningStage(stage: StageDraft): boolean;
  importTable(source: TableSource, defaultUnit: DistanceUnit): Promise<TableImport | null>;
  listRuns(tripId: string): Promise<RecordedRun[]>;
  listRunSamples(run: RecordedRun): Promise<DeviationSample[]>;
}

export function createStageService(
  context: ServiceContext,
  recording: RecordingService,
  writer: TripWriter,
): StageService {
  const { database, i18n, platform, stores } = context;
  const stageWriter = createStageWriter(context);

  async function listAllStages(): Promise<StageDraft[]> {
    const unsavedStages = [...stageWriter.unsavedStages];
    const storedStages = await database.read(listStages);
    const storedEntries = storedStages.map((stage) => [stage.id, stage] as const);
    return [...new Map([...storedEntries, ...unsavedStages]).values()];
  }

  async function createDefaultName(): Promise<string> {
    const names = (await listAllStages()).map(({ name }) => name);
    for (let number = names.length + 1; ; number++) {
      const name = i18n.t('stages.defaultName', { number });
      if (!names.includes(name)) return name;
    }
  }

  async function createStage(values: Partial<Omit<StageDraft, 'id'>> = {}): Promise<string> {
    const id = platform.createId();
    await stageWriter.saveStage({
      id,
      name: values.name || (await createDefaultName()),
      unit: values.unit ?? stores.settings.getState().unit,
      rows: values.rows ?? [BLANK_ROW],
    });
    return id;
  }

  return {
    saveStatus: stageWriter.status,
    saveStage: stageWriter.saveStage,
    retryFailedSaves: stageWriter.flush,
    deleteStage: stageWriter.deleteStage,
    listStages: listAllStages,
    createStage,
    findStage: async (stageId) =>
      stageWriter.unsavedStages.get(stageId) ??
      database.read((connection) => findStage(connection, stageId)),
    duplicateStage({ name, unit, rows }) {
      const suffix = ` ${i18n.t('stages.copySuffix')}`;
      const copyName = name.slice(0, STAGE_LIMITS.maxNameLength - suffix.length) + suffix;
      return createStage({ name: copyName, unit, rows });
    },

    hasUnappliedChanges(draft) {
      const { stageRun } = stores.session.getState().trip;
      return stageRun !== null && hasChangedTable(draft, stageRun.stage);
    },
    applyToRunningStage(draft) {
      const stage = convertToStage(draft);
      if (stage) recording.updateRunningStage(stage);
      return stage !== null;
    },
    importTable: (source, defaultUnit) => importTable(platform, source, defaultUnit),

    async listRuns(tripId) {
      await writer.flush();
      return database.read((connection) => listRuns(connection, tripId));
    },
    async listRunSamples({ id, stage }) {
      await writer.flush();
      return convertToDeviations(
        await database.read((connection) => listRunSamples(connection, id)),
        stage,
      );
    },
  };
}
