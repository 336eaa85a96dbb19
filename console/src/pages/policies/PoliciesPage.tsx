import { Tab, Tabs } from '@mui/material';
import type { ReactElement } from 'react';
import { LinkBase, useLocation } from 'react-admin';
import { Page } from '../../components/Page';
import { PolicyForm } from './PolicyForm';
import { POLICY_PAGES } from './policyPages';

export function PoliciesPage(): ReactElement {
  const { pathname } = useLocation();
  const page = POLICY_PAGES.find(({ name }) => pathname.endsWith(name)) ?? POLICY_PAGES[0];

  return (
    <Page title="Public pages">
      {/* Each tab is a link, so that leaving it asks about unsaved edits. */}
      <Tabs value={page?.name} variant="scrollable">
        {POLICY_PAGES.map(({ name, title }) => (
          <Tab key={name} value={name} label={title} component={LinkBase} to={`/policies/${name}`} />
        ))}
      </Tabs>
      {page && <PolicyForm key={page.name} {...page} />}
    </Page>
  );
}
