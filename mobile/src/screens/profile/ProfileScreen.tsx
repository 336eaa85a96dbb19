import { useNavigation } from '@react-navigation/native';
import type { PropsWithChildren, ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { CartButton } from '../../components/CartButton';
import { LanguageSwitch } from '../../components/LanguageSwitch';
import { PolicyLinks } from '../../components/PolicyLinks';
import { IconCircle } from '../../components/ui/IconCircle';
import { Card } from '../../components/ui/layout';
import { LinkRow } from '../../components/ui/ListRow';
import { Screen } from '../../components/ui/Screen';
import { TabHeader } from '../../components/ui/ScreenHeader';
import { ScrollContent } from '../../components/ui/ScrollContent';
import { TitleRow } from '../../components/ui/TitleRow';
import { useSession } from '../../context/ServicesContext';
import { useSignInPrompt } from '../../context/SignInPromptContext';
import type { TabScreenProps } from '../../navigation/types';
import { useCurrentUserQuery } from '../../queries/account';
import { AccountActions } from './AccountActions';
import { AccountCard } from './AccountCard';
import { NotificationToggles } from './NotificationToggles';

const SHOPPING_LINKS = [
  { screen: 'Orders', icon: 'package-variant-closed', titleKey: 'orders.title', reason: 'orders' },
  { screen: 'Addresses', icon: 'map-marker-outline', titleKey: 'address.title', reason: 'addresses' },
  { screen: 'BodyProfile', icon: 'tape-measure', titleKey: 'bodyProfile.title', reason: 'size' },
] as const;

const SERVICE_LINKS = [
  { screen: 'Tickets', icon: 'lifebuoy', titleKey: 'support.title', reason: 'support' },
  { screen: 'Requests', icon: 'earth', titleKey: 'requests.title', reason: 'request' },
  { screen: 'SellWithUs', icon: 'storefront-outline', titleKey: 'sell.title', reason: 'sell' },
] as const;

type ProfileLink = (typeof SHOPPING_LINKS | typeof SERVICE_LINKS)[number];

function LinkCard({ links, children }: PropsWithChildren<{ links: readonly ProfileLink[] }>): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { runSignedIn } = useSignInPrompt();

  return (
    <Card>
      {links.map(({ screen, icon, titleKey, reason }) => (
        <LinkRow
          key={screen}
          title={t(titleKey)}
          start={<IconCircle icon={icon} />}
          onPress={() => runSignedIn(reason, () => navigation.navigate(screen))}
        />
      ))}
      {children}
    </Card>
  );
}

export function ProfileScreen({ navigation }: TabScreenProps<'Profile'>): ReactElement {
  const { t } = useTranslation();
  const { userId } = useSession();
  const isSignedIn = userId !== null;
  const user = useCurrentUserQuery().data;
  const isSeller = typeof user?.storeId === 'string';

  return (
    <Screen
      header={
        <TabHeader title={t('tabs.Profile')}>
          <CartButton />
        </TabHeader>
      }
    >
      <ScrollContent>
        <AccountCard />
        {isSeller && (
          <Card>
            <LinkRow
              title={t('seller.title')}
              subtitle={t('seller.profileHint')}
              start={<IconCircle icon="storefront-outline" tone="solidPrimary" />}
              onPress={() => navigation.navigate('MyStore')}
            />
          </Card>
        )}
        <LinkCard links={SHOPPING_LINKS}>
          {isSignedIn && (
            <LinkRow
              title={t('social.myPosts')}
              start={<IconCircle icon="image-multiple-outline" />}
              onPress={() => navigation.navigate('Shopper', { shopperId: userId })}
            />
          )}
        </LinkCard>
        <LinkCard links={SERVICE_LINKS.filter(({ screen }) => !isSeller || screen !== 'SellWithUs')} />
        <Card>
          <TitleRow title={t('profile.language')}>
            <LanguageSwitch />
          </TitleRow>
        </Card>
        {user && <NotificationToggles settings={user.notificationSettings} />}
        {isSignedIn && <AccountActions />}
        <PolicyLinks />
      </ScrollContent>
    </Screen>
  );
}
