// The files by which a phone verifies that this domain's /share/ links belong to the app.
import type { Settings } from '#api/accounts/settings/settings.schema.js';

export function buildAppleAssociation({ appleTeamId, appIdentifier }: Settings): object {
  const app = { appIDs: [`${appleTeamId}.${appIdentifier}`], components: [{ '/': '/share/*' }] };
  return { applinks: { details: appleTeamId === '' ? [] : [app] } };
}

export function buildAndroidAssetLinks({ androidFingerprints, appIdentifier }: Settings): object[] {
  const fingerprints = androidFingerprints.toUpperCase().match(/[^\s,]+/g);
  const statement = {
    relation: ['delegate_permission/common.handle_all_urls'],
    target: { namespace: 'android_app', package_name: appIdentifier, sha256_cert_fingerprints: fingerprints },
  };
  return fingerprints === null ? [] : [statement];
}
