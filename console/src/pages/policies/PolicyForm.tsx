import { Button } from '@mui/material';
import { useQuery, useQueryClient } from '@tanstack/react-query';
import type { ReactElement } from 'react';
import { getPolicy, updatePolicy } from 'wislet-client/api';
import { PolicyEditSchema } from 'wislet-client/schemas';
import { formatDate } from 'wislet-client/time';
import type { Policy } from 'wislet-client/types';
import { FORM_QUERY_OPTIONS } from '../../api/queries';
import { RecordForm } from '../../components/forms/RecordForm';
import { LocalizedInput } from '../../components/inputs/LocalizedInput';
import { Notice } from '../../components/Notice';
import { QueryBoundary } from '../../components/QueryBoundary';
import { Section } from '../../components/Section';
import type { POLICY_PAGES } from './policyPages';

type PolicyValues = Pick<Policy, 'text'>;

export function PolicyForm({ name, path, hint }: (typeof POLICY_PAGES)[number]): ReactElement {
  const queryClient = useQueryClient();
  const queryKey = ['policy', name];
  const policyQuery = useQuery({
    ...FORM_QUERY_OPTIONS,
    queryKey,
    queryFn: async () => (await getPolicy({ path: { name } })).data,
  });

  async function publishPolicy(values: PolicyValues, base: PolicyValues): Promise<string> {
    const { data } = await updatePolicy({ path: { name }, body: { ...values, base } });
    queryClient.setQueryData(queryKey, data);
    return `Version ${data.version} is published.`;
  }

  return (
    <QueryBoundary query={policyQuery}>
      {({ text, version, publishedAt }) => (
        <RecordForm storedValues={{ text }} onSubmit={publishPolicy} submitLabel="Publish" ignoresEnter>
          {version === 1 && name !== 'contact' && (
            <Notice>This is the starting draft. It is public, and has had no legal review.</Notice>
          )}
          <Section
            title={`Version ${version}, of ${formatDate(publishedAt)}`}
            hint={hint}
            action={
              <Button href={path} target="_blank">
                View page
              </Button>
            }
          >
            <LocalizedInput
              source="text"
              label="Text"
              maxLength={PolicyEditSchema.properties.text.properties.en.maxLength}
              helperText="Start a line with “# ” for a heading, or with “- ” for a list item."
              maxRows={20}
              isRequired
              multiline
            />
          </Section>
        </RecordForm>
      )}
    </QueryBoundary>
  );
}
