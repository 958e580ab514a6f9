import { STAGE_LIMITS } from '../../core/regularity/stage';
import {
  MAX_TABLE_SIZE_BYTES,
  parseSpeedTable,
  type ParseResult,
} from '../../core/tableImport/parseSpeedTable';
import type { DistanceUnit } from '../../core/units';
import type { Platform } from '../../platform/platform';

export type TableSource = 'file' | 'clipboard';

export interface TableImport {
  result: ParseResult;
  /** The file's name without its extension. Empty for pasted text. */
  suggestedName: string;
}

/** Resolves with null if the user picks no file. */
export async function importTable(
  platform: Platform,
  source: TableSource,
  defaultUnit: DistanceUnit,
): Promise<TableImport | null> {
  if (source === 'clipboard') {
    const text = await platform.clipboard.getText();
    return { result: parseSpeedTable(text, defaultUnit), suggestedName: '' };
  }

  const document = await platform.pickDocument();
  if (!document) return null;
  const baseName = document.name.replace(/\.[a-z]{3,4}$/i, '');
  return {
    result:
      document.sizeBytes > MAX_TABLE_SIZE_BYTES
        ? { status: 'failed', error: { cause: 'tooLarge', rowNumber: null, cellText: null } }
        : parseSpeedTable(await document.readText(), defaultUnit),
    suggestedName: baseName.slice(0, STAGE_LIMITS.maxNameLength).trim(),
  };
}
