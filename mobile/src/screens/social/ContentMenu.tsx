import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { ShopperSummary } from 'wislet-client/types';
import { IconButton } from '../../components/ui/IconButton';
import { IconCircle } from '../../components/ui/IconCircle';
import { Card } from '../../components/ui/layout';
import { LinkRow } from '../../components/ui/ListRow';
import { Sheet } from '../../components/ui/Sheet';
import { useSheet } from '../../components/ui/useSheet';
import { useReportContent } from '../../components/useReportContent';
import { useBlockPrompt } from './useBlockPrompt';

const REPORT_REASONS = ['spam', 'offensive', 'misleading', 'impersonation', 'other'] as const;

interface ContentMenuProps {
  kind: 'post' | 'comment' | 'review' | 'profile';
  contentId: string;
  author: ShopperSummary;
  onBlocked?: () => void;
  /** Offers to delete a comment under the shopper's own post. */
  onDelete?: () => void;
}

/** Report and block, for another shopper's content. */
export function ContentMenu({
  kind,
  contentId,
  author,
  onBlocked,
  onDelete,
}: ContentMenuProps): ReactElement {
  const { t } = useTranslation();
  const reportContent = useReportContent(kind, contentId);
  const promptBlock = useBlockPrompt(author, onBlocked);
  const menuSheet = useSheet();
  const reportSheet = useSheet();
  const title = t(`social.options.${kind}`);

  function sendReport(reason: (typeof REPORT_REASONS)[number]): void {
    reportSheet.closeSheet();
    reportContent(reason);
  }

  return (
    <>
      <IconButton
        icon="dots-horizontal"
        shape={kind === 'comment' || kind === 'review' ? 'small' : undefined}
        label={title}
        requiresConnection
        onPress={menuSheet.openSheet}
      />
      <Sheet controller={menuSheet} title={title}>
        <Card>
          <LinkRow
            title={t(`social.report.${kind}`)}
            start={<IconCircle icon="flag-outline" tone="warning" />}
            onPress={() => menuSheet.closeSheet(reportSheet.openSheet)}
          />
          {onDelete && (
            <LinkRow
              title={t('social.deleteComment')}
              start={<IconCircle icon="trash-can-outline" tone="accent" />}
              onPress={() => menuSheet.closeSheet(onDelete)}
            />
          )}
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
              onPress={() => sendReport(reason)}
            />
          ))}
        </Card>
      </Sheet>
    </>
  );
}
