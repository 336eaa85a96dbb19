import type { Database } from '#database/database.js';
import { createValidationError } from '#http/api-error.js';
import { applyEdit, type Edit } from '#merging/edit-conflicts.js';
import { getSettings, updateSettings } from './settings.repository.js';
import type { AppBuild, AppUpdate, Settings } from './settings.schema.js';

const versionCollator = new Intl.Collator('en', { numeric: true });

export function editSettings(database: Database, edit: Edit<Settings>): Settings {
  return database.runTransaction(() => {
    const settings = applyEdit(getSettings(database), edit);
    if (settings.vatRatePercent !== null && settings.vatNumber === '') {
      throw createValidationError('vatNumber', 'is required with a VAT rate');
    }
    return updateSettings(database, settings);
  });
}

export function getAppUpdate(database: Database, { platform, version }: AppBuild): AppUpdate {
  const { minAppVersion, appStoreUrl, playStoreUrl } = getSettings(database);
  return {
    isRequired: versionCollator.compare(version, minAppVersion) < 0,
    storeUrl: platform === 'ios' ? appStoreUrl : playStoreUrl,
  };
}
