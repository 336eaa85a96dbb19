import { Card } from '@mui/material';
import type { ReactElement } from 'react';
import { EmptyState } from '../components/EmptyState';
import { LinkButton } from '../components/LinkButton';
import { Page } from '../components/Page';

export function NotFoundPage(): ReactElement {
  return (
    <Page title="Page not found">
      <Card>
        <EmptyState
          message="The console has no page at this address."
          action={<LinkButton label="Open the dashboard" to="/" />}
        />
      </Card>
    </Page>
  );
}
