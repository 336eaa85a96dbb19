import type { Database } from '#database/database.js';
import { createValidationError } from '#http/api-error.js';
import { applyEdit, type Edit } from '#merging/edit-conflicts.js';
import { getSettings, updateSettings } from './settings.repository.js';
import type { Settings } from './settings.schema.js';

export function editSettings(database: Database, edit: Edit<Settings>): Settings {
  return database.runTransaction(() => {
    const settings = applyEdit(getSettings(database), edit);
    if (settings.vatRatePercent !== null && settings.vatNumber === '') {
      throw createValidationError('vatNumber', 'is required with a VAT rate');
    }
    return updateSettings(database, settings);
  });
}
