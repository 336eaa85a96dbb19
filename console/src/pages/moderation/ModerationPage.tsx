import { Box, Divider, Stack } from '@mui/material';
import type { ReactElement } from 'react';
import { useListContext } from 'react-admin';
import type { ModerationCase } from 'wislet-client/types';
import { Columns } from '../../components/Columns';
import { ResourceList } from '../../components/lists/ResourceList';
import { Page } from '../../components/Page';
import { CaseContent } from './CaseContent';
import { CaseReview } from './CaseReview';
import { ListedWordsButton } from './ListedWordsButton';

function CaseList(): ReactElement {
  const { data: cases = [] } = useListContext<ModerationCase>();

  return (
    <Stack divider={<Divider />}>
      {cases.map((moderationCase) => (
        <Box key={moderationCase.id} component="article" sx={{ padding: 2.5 }}>
          <Columns weights={[3, 2]}>
            <CaseContent moderationCase={moderationCase} />
            <CaseReview moderationCase={moderationCase} />
          </Columns>
        </Box>
      ))}
    </Stack>
  );
}

export function ModerationPage(): ReactElement {
  return (
    <Page
      title="Moderation"
      subtitle="Oldest first. A listed word, a link, a phone number or three reports hide a text until you review it."
      actions={<ListedWordsButton />}
    >
      <ResourceList emptyMessage="Nothing is waiting for review.">
        <CaseList />
      </ResourceList>
    </Page>
  );
}
