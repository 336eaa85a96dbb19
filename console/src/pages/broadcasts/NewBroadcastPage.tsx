import { Stack } from '@mui/material';
import { useQuery } from '@tanstack/react-query';
import type { ReactElement } from 'react';
import { required, SelectInput } from 'react-admin';
import { useWatch } from 'react-hook-form';
import { countBroadcastRecipients, createBroadcast } from 'wislet-client/api';
import { BroadcastInputSchema } from 'wislet-client/schemas';
import type { Broadcast } from 'wislet-client/types';
import { ActionForm, type SubmitRedirect } from '../../components/ActionForm';
import { Columns } from '../../components/Columns';
import { SubmitBar } from '../../components/forms/SubmitBar';
import { LocalizedInput } from '../../components/inputs/LocalizedInput';
import { StoreInput } from '../../components/inputs/StoreInput';
import { Page } from '../../components/Page';
import { QueryBoundary } from '../../components/QueryBoundary';
import { Section } from '../../components/Section';
import { formatCount } from '../../domain/formats';
import { buildTarget, TargetInputs, type TargetValues } from './TargetInputs';

type BroadcastValues = Pick<Broadcast, 'kind' | 'storeId' | 'title' | 'body'> & TargetValues;

const INITIAL_VALUES: BroadcastValues = {
  kind: 'offer',
  storeId: null,
  title: { ar: '', en: '' },
  body: { ar: '', en: '' },
  targetKind: 'none',
  targetCouponId: '',
  categoryId: '',
  targetProductId: '',
  targetStoreId: '',
};

const KIND_CHOICES = [
  { id: 'offer', name: 'Offer' },
  { id: 'update', name: 'Update' },
];

function SendBar(): ReactElement {
  const [kind, storeId] = useWatch<BroadcastValues, ['kind', 'storeId']>({ name: ['kind', 'storeId'] });
  const query = { kind, storeId: storeId ?? undefined };
  const countQuery = useQuery({
    queryKey: ['recipient-count', query],
    queryFn: async () => (await countBroadcastRecipients({ query })).data.recipientCount,
  });

  return (
    <QueryBoundary query={countQuery}>
      {(recipientCount) => (
        <SubmitBar
          label={`Send to ${formatCount(recipientCount, 'shopper')}`}
          disabled={recipientCount === 0}
        />
      )}
    </QueryBoundary>
  );
}

async function sendBroadcast({
  kind,
  storeId,
  title,
  body,
  ...targetValues
}: BroadcastValues): Promise<SubmitRedirect> {
  await createBroadcast({ body: { kind, storeId, title, body, target: buildTarget(targetValues) } });
  return { path: '/broadcasts', message: 'The message is on its way.' };
}

export function NewBroadcastPage(): ReactElement {
  return (
    <Page
      title="New message"
      subtitle="Each shopper reads it in their own language. It cannot be recalled."
      hasBackLink
    >
      <ActionForm initialValues={INITIAL_VALUES} onSubmit={sendBroadcast} warnWhenUnsavedChanges ignoresEnter>
        <Stack spacing={2} sx={{ maxWidth: 880 }}>
          <Section title="Audience">
            <Columns>
              <SelectInput
                source="kind"
                label="Kind"
                choices={KIND_CHOICES}
                validate={required()}
                helperText="An offer skips the shoppers who turned offers off."
              />
              <StoreInput label="Only followers of" helperText="Leave empty to send to everyone." />
            </Columns>
          </Section>
          <Section title="Message">
            <LocalizedInput
              source="title"
              label="Title"
              maxLength={BroadcastInputSchema.properties.title.properties.en.maxLength}
              isRequired
            />
            <LocalizedInput
              source="body"
              label="Text"
              maxLength={BroadcastInputSchema.properties.body.properties.en.maxLength}
              isRequired
              multiline
            />
            <TargetInputs />
          </Section>
          <SendBar />
        </Stack>
      </ActionForm>
    </Page>
  );
}
