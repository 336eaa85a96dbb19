import type { PropsWithChildren, ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { LanguageSwitch } from '../../components/LanguageSwitch';
import { IconButton } from '../../components/ui/IconButton';
import { Spacer } from '../../components/ui/layout';
import { Screen } from '../../components/ui/Screen';
import { HeaderBar } from '../../components/ui/ScreenHeader';
import { ScrollContent } from '../../components/ui/ScrollContent';

interface WelcomeLayoutProps extends PropsWithChildren {
  /** The header's button closes the screen if there is no earlier step. */
  hasPreviousStep: boolean;
  onBack: () => void;
}

export function WelcomeLayout({ hasPreviousStep, onBack, children }: WelcomeLayoutProps): ReactElement {
  const { t } = useTranslation();

  const header = (
    <HeaderBar>
      <IconButton
        icon={hasPreviousStep ? 'arrow-left' : 'close'}
        tone="surface"
        label={t(hasPreviousStep ? 'common.back' : 'common.close')}
        onPress={onBack}
      />
      <Spacer />
      <LanguageSwitch />
    </HeaderBar>
  );

  return (
    <Screen header={header}>
      {/* The key makes the next step open at its top. */}
      <ScrollContent key={String(hasPreviousStep)}>{children}</ScrollContent>
    </Screen>
  );
}
