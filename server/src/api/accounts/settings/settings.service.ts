import type { Database } from '#database/database.js';
import { applyEdit, type Edit } from '#merging/edit-conflicts.js';
import { getSettings, updateSettings } from './settings.repository.js';
import type { Settings } from './settings.schema.js';

export function editSettings(database: Database, edit: Edit<Settings>): Settings {
  return database.runTransaction(() => updateSettings(database, applyEdit(getSettings(database), edit)));
}
