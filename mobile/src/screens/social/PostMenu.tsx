import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { Post } from 'wislet-client/types';
import { IconButton } from '../../components/ui/IconButton';
import { IconCircle } from '../../components/ui/IconCircle';
import { Card, Divider } from '../../components/ui/layout';
import { LinkRow } from '../../components/ui/ListRow';
import { Sheet } from '../../components/ui/Sheet';
import { useSheet } from '../../components/ui/useSheet';
import { useFeedback } from '../../context/FeedbackContext';
import { useReportPostMutation } from '../../queries/posts';
import { useBlockPrompt } from './useBlockPrompt';

const REPORT_REASONS = ['spam', 'offensive', 'misleading', 'other'] as const;

/** Report and block, for another shopper's post. */
export function PostMenu({ post, onBlocked }: { post: Post; onBlocked?: () => void }): ReactElement {
  const { t } = useTranslation();
  const { showToast } = useFeedback();
  const reportMutation = useReportPostMutation(post.id);
  const promptBlock = useBlockPrompt(post.author, onBlocked);
  const menuSheet = useSheet();
  const reportSheet = useSheet();

  function reportPost(reason: (typeof REPORT_REASONS)[number]): void {
    reportSheet.closeSheet();
    // Operators read the reason in the console, which is in English.
    reportMutation.mutate(t(`social.reportReasons.${reason}`, { lng: 'en' }), {
      onSuccess: () => showToast({ message: t('social.reported') }),
    });
  }

  return (
    <>
      <IconButton
        icon="dots-horizontal"
        label={t('social.postOptions')}
        requiresConnection
        onPress={menuSheet.openSheet}
      />
      <Sheet controller={menuSheet} title={t('social.postOptions')}>
        <Card>
          <LinkRow
            title={t('social.report')}
            start={<IconCircle icon="flag-outline" tone="warning" />}
            onPress={() => menuSheet.closeSheet(reportSheet.openSheet)}
          />
          <Divider />
          <LinkRow
            title={t('social.blockShopper')}
            start={<IconCircle icon="account-cancel-outline" tone="accent" />}
            onPress={() => menuSheet.closeSheet(promptBlock)}
          />
        </Card>
      </Sheet>
      <Sheet controller={reportSheet} title={t('social.reportTitle')}>
        <Card gap="xs">
          {REPORT_REASONS.map((reason) => (
            <LinkRow
              key={reason}
              title={t(`social.reportReasons.${reason}`)}
              requiresConnection
              onPress={() => reportPost(reason)}
            />
          ))}
        </Card>
      </Sheet>
    </>
  );
}
