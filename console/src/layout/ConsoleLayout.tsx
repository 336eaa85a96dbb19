import { useQuery } from '@tanstack/react-query';
import type { PropsWithChildren, ReactElement } from 'react';
import { AppBar, Layout } from 'react-admin';
import { getSecondFactorStatus } from 'wislet-client/api';
import { Brand } from './Brand';
import { ConsoleMenu } from './ConsoleMenu';
import { CrashPage } from './CrashPage';
import { SecondFactorSetup } from './signIn/SecondFactorSetup';

const LAYOUT_STYLES = {
  minWidth: 0,
  '& .RaLayout-content': { minWidth: 0, padding: { xs: 2, md: 3 } },
  '@media print': {
    '& header, & .RaSidebar-docked, & button': { display: 'none' },
    '& .RaLayout-appFrame': { marginTop: 0 },
  },
};

function ConsoleAppBar(): ReactElement {
  return (
    <AppBar color="inherit" elevation={0} alwaysOn sx={{ borderBottom: 1, borderColor: 'divider' }}>
      <Brand />
    </AppBar>
  );
}

export function ConsoleLayout({ children }: PropsWithChildren): ReactElement {
  const { data: secondFactor } = useQuery({
    queryKey: ['second-factor'],
    queryFn: async () => (await getSecondFactorStatus()).data,
  });

  if (secondFactor?.isSetupRequired) {
    return <SecondFactorSetup />;
  }
  return (
    <Layout appBar={ConsoleAppBar} menu={ConsoleMenu} error={CrashPage} appBarAlwaysOn sx={LAYOUT_STYLES}>
      {children}
    </Layout>
  );
}
