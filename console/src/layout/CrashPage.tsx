import type { ReactElement } from 'react';
import { Notice } from '../components/Notice';
import { Page } from '../components/Page';
import { ReloadButton } from '../components/ReloadButton';

export function CrashPage(): ReactElement {
  return (
    <Page title="Something went wrong">
      <Notice tone="error" action={<ReloadButton />}>
        This page could not be shown. What you had already saved is safe.
      </Notice>
    </Page>
  );
}
