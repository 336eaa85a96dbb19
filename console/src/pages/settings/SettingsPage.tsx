import { useQueryClient } from '@tanstack/react-query';
import type { ReactElement } from 'react';
import { updateSettings } from 'wislet-client/api';
import { SettingsSchema } from 'wislet-client/schemas';
import type { Settings } from 'wislet-client/types';
import { SETTINGS_QUERY_KEY, useSettingsQuery } from '../../api/queries';
import { Columns } from '../../components/Columns';
import { RecordForm } from '../../components/forms/RecordForm';
import { ContentInput } from '../../components/inputs/ContentInput';
import { DecimalInput } from '../../components/inputs/DecimalInput';
import { Page } from '../../components/Page';
import { QueryBoundary } from '../../components/QueryBoundary';
import { Section } from '../../components/Section';
import { AppSection } from './AppSection';
import { OrderLimitsSection } from './OrderLimitsSection';

const FIELD_SCHEMAS = SettingsSchema.properties;

function SettingsForm({ settings }: { settings: Settings }): ReactElement {
  const queryClient = useQueryClient();

  async function saveSettings(values: Settings, base: Settings): Promise<string> {
    const { data } = await updateSettings({ body: { ...values, base } });
    queryClient.setQueryData(SETTINGS_QUERY_KEY, data);
    return 'Settings saved.';
  }

  return (
    <RecordForm storedValues={settings} onSubmit={saveSettings} submitLabel="Save settings" maxWidth={880}>
      <Section title="Cash and SMS">
        <Columns>
          <DecimalInput
            source="lbpPerUsd"
            label="Exchange rate"
            unit="LBP per $1"
            min={FIELD_SCHEMAS.lbpPerUsd.minimum}
            max={FIELD_SCHEMAS.lbpPerUsd.maximum}
            helperText="Cents are paid in pounds at this rate. Orders already placed keep theirs."
          />
          <DecimalInput
            source="dailySmsCodeLimit"
            label="Sign-in codes by SMS"
            unit="per day"
            max={FIELD_SCHEMAS.dailySmsCodeLimit.maximum}
            isRequired
            helperText="Past it, only existing accounts get a code. 0 turns SMS sign-in off."
          />
        </Columns>
      </Section>
      <Section title="Business details" hint="Shown on the public pages. Invoices have all but the email.">
        <Columns>
          <ContentInput
            source="businessName"
            label="Legal name"
            maxLength={FIELD_SCHEMAS.businessName.maxLength}
            isRequired
          />
          <ContentInput
            source="businessPhone"
            label="Phone"
            maxLength={FIELD_SCHEMAS.businessPhone.maxLength}
          />
          <ContentInput
            source="businessEmail"
            label="Email"
            maxLength={FIELD_SCHEMAS.businessEmail.maxLength}
          />
          <ContentInput
            source="businessRegistrationNumber"
            label="Registration number"
            maxLength={FIELD_SCHEMAS.businessRegistrationNumber.maxLength}
          />
        </Columns>
        <ContentInput
          source="businessAddress"
          label="Address"
          maxLength={FIELD_SCHEMAS.businessAddress.maxLength}
          multiline
        />
      </Section>
      <Section title="Sellers" hint="An order keeps the commission of the day it was placed">
        <Columns weights={[1, 1, 1]}>
          <DecimalInput
            source="commissionPercent"
            label="Commission"
            unit="%"
            max={FIELD_SCHEMAS.commissionPercent.maximum}
            decimalCount={2}
            isRequired
            helperText="A store's page can set another."
          />
        </Columns>
      </Section>
      <Section title="Returns and VAT" hint="An order keeps those of the day it was placed">
        <Columns weights={[1, 1, 1]}>
          <DecimalInput
            source="returnWindowDays"
            label="Return window"
            unit="days"
            max={FIELD_SCHEMAS.returnWindowDays.maximum}
            isRequired
            helperText="From delivery. 0 turns returns off."
          />
          <DecimalInput
            source="vatRatePercent"
            label="VAT rate"
            unit="%"
            min={FIELD_SCHEMAS.vatRatePercent.minimum}
            max={FIELD_SCHEMAS.vatRatePercent.maximum}
            decimalCount={2}
            helperText="Prices include it. Leave it empty for no VAT."
          />
          <ContentInput source="vatNumber" label="VAT number" maxLength={FIELD_SCHEMAS.vatNumber.maxLength} />
        </Columns>
      </Section>
      <OrderLimitsSection />
      <AppSection />
    </RecordForm>
  );
}

export function SettingsPage(): ReactElement {
  const settingsQuery = useSettingsQuery();

  return (
    <Page title="Settings">
      <QueryBoundary query={settingsQuery}>
        {(settings) => <SettingsForm settings={settings} />}
      </QueryBoundary>
    </Page>
  );
}
