import { getFormatter, type Formatter } from '../core/format/formatter';
import { resolveLanguage } from '../core/settings/settings';
import type { DistanceUnit } from '../core/units';
import { useAppStore } from './useAppStore';
import { useServices } from './useServices';

/** `unit` overrides the setting, for a stage that keeps the unit it was written in. */
export function useFormatter(unit?: DistanceUnit): Formatter {
  const { deviceLanguageCodes } = useServices().platform;
  return useAppStore('settings', (settings) =>
    getFormatter(resolveLanguage(settings.language, deviceLanguageCodes), unit ?? settings.unit),
  );
}
