import type { ReactElement } from 'react';
import { SettingsSchema } from 'wislet-client/schemas';
import { Columns } from '../../components/Columns';
import { ContentInput } from '../../components/inputs/ContentInput';
import { Section } from '../../components/Section';

const FIELD_SCHEMAS = SettingsSchema.properties;

export function AppSection(): ReactElement {
  return (
    <Section
      title="The phone app"
      hint="For the site's download buttons, and so that shared links open the app"
    >
      <Columns>
        <ContentInput
          source="appStoreUrl"
          label="App Store link"
          maxLength={FIELD_SCHEMAS.appStoreUrl.maxLength}
        />
        <ContentInput
          source="playStoreUrl"
          label="Google Play link"
          maxLength={FIELD_SCHEMAS.playStoreUrl.maxLength}
        />
      </Columns>
      <Columns weights={[1, 1, 1]}>
        <ContentInput
          source="minAppVersion"
          label="Minimum version"
          maxLength={FIELD_SCHEMAS.minAppVersion.maxLength}
          helperText="Older apps stop until they are updated. Set only a version that both stores have."
        />
        <ContentInput
          source="appIdentifier"
          label="App identifier"
          maxLength={FIELD_SCHEMAS.appIdentifier.maxLength}
          isRequired
        />
        <ContentInput
          source="appleTeamId"
          label="Apple team ID"
          maxLength={FIELD_SCHEMAS.appleTeamId.maxLength}
        />
      </Columns>
      <ContentInput
        source="androidFingerprints"
        label="Android signing certificates"
        maxLength={FIELD_SCHEMAS.androidFingerprints.maxLength}
        helperText="SHA-256 fingerprints from the Play Console, one on each line."
        multiline
      />
    </Section>
  );
}
