import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { User } from 'wislet-client/types';
import { PhoneVerification } from '../../components/codes/PhoneVerification';
import { AppText } from '../../components/ui/AppText';
import { IconCircle } from '../../components/ui/IconCircle';
import { Card } from '../../components/ui/layout';
import { LinkRow } from '../../components/ui/ListRow';
import { QueryBoundary } from '../../components/ui/QueryBoundary';
import { Screen } from '../../components/ui/Screen';
import { ScreenHeader } from '../../components/ui/ScreenHeader';
import { ScrollContent } from '../../components/ui/ScrollContent';
import { Sheet } from '../../components/ui/Sheet';
import { useSheet, type SheetController } from '../../components/ui/useSheet';
import { useFeedback } from '../../context/FeedbackContext';
import { useFormatters } from '../../i18n/useFormatters';
import { useCurrentUserQuery } from '../../queries/account';
import { EmailVerification } from './EmailVerification';
import { PasswordForm } from './PasswordForm';

function SignInMethods({ user: { phone, email, hasPassword } }: { user: User }): ReactElement {
  const { t } = useTranslation();
  const { formatPhone, isolateText } = useFormatters();
  const { showToast } = useFeedback();
  const phoneSheet = useSheet();
  const emailSheet = useSheet();
  const passwordSheet = useSheet();

  function confirmSave(sheet: SheetController, nextSheet?: SheetController): void {
    sheet.closeSheet(nextSheet?.openSheet ?? (() => showToast({ message: t('signInDetails.saved') })));
  }

  return (
    <Card>
      <LinkRow
        start={<IconCircle icon="cellphone" />}
        title={t('signIn.phone')}
        subtitle={phone === null ? t('signInDetails.addPhone') : formatPhone(phone)}
        onPress={phoneSheet.openSheet}
      />
      <LinkRow
        start={<IconCircle icon="email-outline" />}
        title={t('signIn.email')}
        subtitle={email === null ? t('signInDetails.addEmail') : isolateText(email)}
        onPress={emailSheet.openSheet}
      />
      {email !== null && (
        <LinkRow
          start={<IconCircle icon="lock-outline" />}
          title={t('signIn.password')}
          subtitle={t(hasPassword ? 'signInDetails.changePassword' : 'signInDetails.setPassword')}
          onPress={passwordSheet.openSheet}
        />
      )}
      <Sheet
        controller={phoneSheet}
        title={t(phone === null ? 'signInDetails.addPhone' : 'signInDetails.changePhone')}
      >
        <PhoneVerification
          message={t('signInDetails.phoneMessage')}
          submitLabel={t('signInDetails.confirm')}
          onVerified={() => confirmSave(phoneSheet)}
        />
      </Sheet>
      <Sheet
        controller={emailSheet}
        title={t(email === null ? 'signInDetails.addEmail' : 'signInDetails.changeEmail')}
      >
        <EmailVerification
          onVerified={() => confirmSave(emailSheet, hasPassword ? undefined : passwordSheet)}
        />
      </Sheet>
      <Sheet
        controller={passwordSheet}
        title={t(hasPassword ? 'signInDetails.changePassword' : 'signInDetails.setPassword')}
      >
        <PasswordForm hasPassword={hasPassword} onSaved={() => confirmSave(passwordSheet)} />
      </Sheet>
    </Card>
  );
}

export function SignInDetailsScreen(): ReactElement {
  const { t } = useTranslation();
  const userQuery = useCurrentUserQuery();

  return (
    <Screen header={<ScreenHeader title={t('signInDetails.title')} />}>
      <QueryBoundary query={userQuery}>
        {(user) => (
          <ScrollContent onRefresh={userQuery.refetch}>
            <SignInMethods user={user} />
            <AppText variant="caption" color="textMuted">
              {t('signInDetails.hint')}
            </AppText>
          </ScrollContent>
        )}
      </QueryBoundary>
    </Screen>
  );
}
