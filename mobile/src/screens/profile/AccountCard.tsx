import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { DisplayNameForm } from '../../components/forms/DisplayNameForm';
import { Avatar } from '../../components/ui/Avatar';
import { Button } from '../../components/ui/Button';
import { IconButton } from '../../components/ui/IconButton';
import { IconCircle } from '../../components/ui/IconCircle';
import { Card } from '../../components/ui/layout';
import { ListRow } from '../../components/ui/ListRow';
import { Notice } from '../../components/ui/Notice';
import { QueryBoundary } from '../../components/ui/QueryBoundary';
import { Sheet } from '../../components/ui/Sheet';
import { CardListSkeleton } from '../../components/ui/Skeleton';
import { useIsCramped } from '../../components/ui/useIsCramped';
import { useSheet } from '../../components/ui/useSheet';
import { useIsSignedIn } from '../../context/ServicesContext';
import { useFormatters } from '../../i18n/useFormatters';
import { useCurrentUserQuery } from '../../queries/account';

export function AccountCard(): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { formatPhone, formatShopperName } = useFormatters();
  const isSignedIn = useIsSignedIn();
  const userQuery = useCurrentUserQuery();
  const isCramped = useIsCramped();
  const nameSheet = useSheet();

  if (!isSignedIn) {
    return (
      <Card>
        <ListRow
          start={<IconCircle icon="account-outline" size={56} />}
          title={t('profile.guestTitle')}
          subtitle={t('profile.guestMessage')}
        />
        <Button label={t('signIn.signIn')} onPress={() => navigation.navigate('Welcome')} />
      </Card>
    );
  }
  return (
    <QueryBoundary query={userQuery} skeleton={<CardListSkeleton cardCount={1} />}>
      {(user) => (
        <Card>
          <ListRow
            start={!isCramped && <Avatar name={formatShopperName(user)} size={56} />}
            title={formatShopperName(user)}
            subtitle={user.email ?? formatPhone(user.phone ?? '')}
            end={
              <IconButton icon="pencil-outline" label={t('profile.editName')} onPress={nameSheet.openSheet} />
            }
          />
          {user.isNameHidden && <Notice icon="eye-off-outline" message={t('profile.nameUnderReview')} />}
          <Sheet controller={nameSheet} title={t('profile.editName')}>
            <DisplayNameForm displayName={user.displayName} onSaved={() => nameSheet.closeSheet()} />
          </Sheet>
        </Card>
      )}
    </QueryBoundary>
  );
}
