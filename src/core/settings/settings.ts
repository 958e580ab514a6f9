import * as v from 'valibot';
import { MAX_CALIBRATION_FACTOR, MIN_CALIBRATION_FACTOR } from '../calibration/factor';
import { DEFAULT_KEY_BINDINGS, KEY_COMMANDS } from '../controls/keyBindings';
import { COORDINATE_FORMATS } from '../geo/coordinates';
import { DISTANCE_UNITS } from '../units';
import { DEFAULT_TILES, TILE_IDS } from './tiles';

export const LANGUAGES = ['pt', 'it', 'es', 'en', 'fr', 'de'] as const;
export type Language = (typeof LANGUAGES)[number];

export const THEME_NAMES = ['dark', 'black', 'sunlight'] as const;
export type ThemeName = (typeof THEME_NAMES)[number];

export interface Range {
  min: number;
  max: number;
}

export const TARGET_SPEED_RANGE: Range = { min: 1, max: 250 };
export const ACCURACY_FILTER_RANGE_M: Range = { min: 5, max: 100 };
export const LOG_INTERVAL_RANGE_S: Range = { min: 1, max: 60 };
export const RALLY_CLOCK_OFFSET_RANGE_MS: Range = { min: -3_600_000, max: 3_600_000 };

function createIntegerSchema({ min, max }: Range): v.GenericSchema<number> {
  return v.pipe(v.number(), v.integer(), v.minValue(min), v.maxValue(max));
}

const targetSpeedSchema = createIntegerSchema(TARGET_SPEED_RANGE);

/** Each field has its own fallback, so a missing or damaged one leaves the others intact. */
export const settingsSchema = v.object({
  unit: v.fallback(v.picklist(DISTANCE_UNITS), 'km'),
  isCalibrationEnabled: v.fallback(v.boolean(), false),
  calibrationFactor: v.fallback(
    v.pipe(v.number(), v.minValue(MIN_CALIBRATION_FACTOR), v.maxValue(MAX_CALIBRATION_FACTOR)),
    1,
  ),
  coordinateFormat: v.fallback(v.picklist(COORDINATE_FORMATS), 'DD'),
  visibleTiles: v.fallback(
    v.pipe(
      v.array(v.picklist(TILE_IDS)),
      v.transform((tileIds) => [...new Set(tileIds)]),
    ),
    [...DEFAULT_TILES],
  ),
  /** Null follows the device. */
  language: v.fallback(v.nullable(v.picklist(LANGUAGES)), null),
  theme: v.fallback(v.picklist(THEME_NAMES), 'dark'),
  accuracyFilterM: v.fallback(createIntegerSchema(ACCURACY_FILTER_RANGE_M), 20),
  logIntervalS: v.fallback(createIntegerSchema(LOG_INTERVAL_RANGE_S), 1),
  /** In `unit` per hour. */
  targetSpeeds: v.fallback(v.pipe(v.array(targetSpeedSchema), v.length(3)), [30, 40, 50]),
  activeTargetIndex: v.fallback(v.nullable(createIntegerSchema({ min: 0, max: 2 })), null),
  /** Rally time minus phone time. */
  rallyClockOffsetMs: v.fallback(createIntegerSchema(RALLY_CLOCK_OFFSET_RANGE_MS), 0),
  shouldNoteResetPartial: v.fallback(v.boolean(), false),
  keyBindings: v.fallback(
    v.object(v.entriesFromList(KEY_COMMANDS, v.nullable(v.string()))),
    DEFAULT_KEY_BINDINGS,
  ),
  areAlertTonesEnabled: v.fallback(v.boolean(), false),
  areStageTonesEnabled: v.fallback(v.boolean(), true),
  hasPassedPermissionScreen: v.fallback(v.boolean(), false),
  hasSeenBackgroundExplanation: v.fallback(v.boolean(), false),
  hasEditedTargetSpeed: v.fallback(v.boolean(), false),
});

export type Settings = v.InferOutput<typeof settingsSchema>;

/** The factor that a trip started now would copy. */
export function getEffectiveFactor(settings: Settings): number {
  return settings.isCalibrationEnabled ? settings.calibrationFactor : 1;
}

export function resolveLanguage(
  chosenLanguage: Language | null,
  deviceLanguageCodes: readonly string[],
): Language {
  const isSupported = (code: string): code is Language => v.is(v.picklist(LANGUAGES), code);
  return chosenLanguage ?? deviceLanguageCodes.find(isSupported) ?? 'en';
}
