import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { getBeirutTime } from 'wislet-client/time';
import type { SellerApplication, SellerApplicationStatus } from 'wislet-client/types';
import { AppText } from '../../components/ui/AppText';
import { Button } from '../../components/ui/Button';
import { FactRow } from '../../components/ui/FactRow';
import type { IconName } from '../../components/ui/Icon';
import { IconCircle } from '../../components/ui/IconCircle';
import { Card } from '../../components/ui/layout';
import { Notice } from '../../components/ui/Notice';
import { useDateFormatters } from '../../i18n/useDateFormatters';
import { useFormatters } from '../../i18n/useFormatters';
import { useNotificationPermissionPrompt } from '../../queries/notificationPermission';
import type { Tone } from '../../theme/tokens';

const APPEARANCE_BY_STATUS: Record<SellerApplicationStatus, { icon: IconName; tone: Tone }> = {
  submitted: { icon: 'email-check-outline', tone: 'primary' },
  under_review: { icon: 'file-search-outline', tone: 'warning' },
  approved: { icon: 'check-bold', tone: 'primary' },
  rejected: { icon: 'close', tone: 'accent' },
};

/** reapplyAt has the decision's time of day. Returns a time in the first day that is open from its start. */
function getFirstOpenDay(reapplyAt: string): string {
  const { year, monthIndex, day } = getBeirutTime(reapplyAt);
  return new Date(Date.UTC(year, monthIndex, day + 1)).toISOString();
}

interface ApplicationStatusProps {
  application: SellerApplication;
  canReapply: boolean;
}

export function ApplicationStatus({ application, canReapply }: ApplicationStatusProps): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { formatPhone } = useFormatters();
  const { formatDate } = useDateFormatters();
  const { status, reviewerNote, reapplyAt, storeId } = application;
  useNotificationPermissionPrompt(status === 'submitted' || status === 'under_review');

  return (
    <>
      <Card gap="sm" align="center">
        <IconCircle {...APPEARANCE_BY_STATUS[status]} size={72} />
        <AppText variant="title" role="heading" isCentered>
          {t(`sell.statusTitles.${status}`)}
        </AppText>
        <AppText color="textMuted" isCentered>
          {t(`sell.statusMessages.${status}`)}
        </AppText>
      </Card>
      {Boolean(reviewerNote) && (
        <Card gap="xs">
          <AppText variant="bodyStrong">{t('sell.reviewerNote')}</AppText>
          <AppText selectable>{reviewerNote}</AppText>
        </Card>
      )}
      {reapplyAt !== null && !canReapply && (
        <Notice
          icon="calendar-outline"
          message={t('sell.reapplyFrom', { date: formatDate(getFirstOpenDay(reapplyAt)) })}
        />
      )}
      <Card gap="sm">
        <FactRow label={t('sell.businessName')} value={application.businessName} />
        <FactRow label={t('address.governorate')} value={t(`governorates.${application.governorate}`)} />
        <FactRow label={t('sell.phone')} value={formatPhone(application.phone)} />
        <FactRow label={t('sell.sentOn')} value={formatDate(application.createdAt)} />
      </Card>
      {storeId !== null && (
        <Button
          variant="secondary"
          icon="storefront-outline"
          label={t('sell.viewStore')}
          onPress={() => navigation.navigate('MyStore')}
        />
      )}
    </>
  );
}
