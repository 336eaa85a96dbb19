import type { ExpoConfig } from 'expo/config';
import { withEntitlementsPlist } from 'expo/config-plugins';

/**
 * expo-notifications adds the remote push entitlement, which local notifications do not need and a free Apple
 * account cannot sign. List this plugin before that one: mods run in the reverse of their listed order.
 */
export default function withoutPushEntitlement(config: ExpoConfig): ExpoConfig {
  return withEntitlementsPlist(config, (modConfig) => {
    delete modConfig.modResults['aps-environment'];
    return modConfig;
  });
}
