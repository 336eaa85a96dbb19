import type { Database } from '#database/database.js';
import { convertUsdToCents } from '#money.js';
import type { Settings } from './settings.schema.js';

export function getSettings(database: Database): Settings {
  return database.getRow<Settings>(
    `SELECT lbp_per_usd AS lbpPerUsd, max_placed_order_count AS maxPlacedOrderCount,
       daily_sms_code_limit AS dailySmsCodeLimit, business_name AS businessName, business_address AS businessAddress,
       business_phone AS businessPhone, business_registration_number AS businessRegistrationNumber,
       max_open_order_value_cents / 100.0 AS maxOpenOrderValueUsd,
       max_unverified_order_value_cents / 100.0 AS maxUnverifiedOrderValueUsd,
       max_unverified_order_count AS maxUnverifiedOrderCount,
       unverified_order_expiry_days AS unverifiedOrderExpiryDays, return_window_days AS returnWindowDays,
       vat_rate_percent AS vatRatePercent, vat_number AS vatNumber, business_email AS businessEmail,
       min_app_version AS minAppVersion, app_store_url AS appStoreUrl, play_store_url AS playStoreUrl,
       app_identifier AS appIdentifier, apple_team_id AS appleTeamId, android_fingerprints AS androidFingerprints,
       commission_percent AS commissionPercent
     FROM settings`,
  );
}

export function getReturnWindowDays(database: Database): number {
  return database.getRow<{ days: number }>('SELECT return_window_days AS days FROM settings').days;
}

export function updateSettings(database: Database, update: Partial<Settings>): Settings {
  return database.runTransaction(() => {
    const settings = { ...getSettings(database), ...update };
    database.runStatement(
      `UPDATE settings SET lbp_per_usd = @lbpPerUsd, max_placed_order_count = @maxPlacedOrderCount,
       daily_sms_code_limit = @dailySmsCodeLimit, business_name = @businessName, business_address = @businessAddress,
       business_phone = @businessPhone, business_registration_number = @businessRegistrationNumber,
       max_open_order_value_cents = @maxOpenOrderValueCents,
       max_unverified_order_value_cents = @maxUnverifiedOrderValueCents,
       max_unverified_order_count = @maxUnverifiedOrderCount,
       unverified_order_expiry_days = @unverifiedOrderExpiryDays, return_window_days = @returnWindowDays,
       vat_rate_percent = @vatRatePercent, vat_number = @vatNumber, business_email = @businessEmail,
       min_app_version = @minAppVersion, app_store_url = @appStoreUrl, play_store_url = @playStoreUrl,
       app_identifier = @appIdentifier, apple_team_id = @appleTeamId, android_fingerprints = @androidFingerprints,
       commission_percent = @commissionPercent`,
      {
        ...settings,
        maxOpenOrderValueCents: convertUsdToCents(settings.maxOpenOrderValueUsd),
        maxUnverifiedOrderValueCents: convertUsdToCents(settings.maxUnverifiedOrderValueUsd),
      },
    );
    return settings;
  });
}
