import { useTranslation } from 'react-i18next';
import type { ContentKind } from 'wislet-client/types';
import { useFeedback } from '../context/FeedbackContext';
import { useReportMutation } from '../queries/reports';

type ReportReason = 'spam' | 'offensive' | 'misleading' | 'impersonation' | 'wrong' | 'other';

/** Returns a function that reports the content, and confirms it with a toast. */
export function useReportContent(kind: ContentKind, contentId: string): (reason: ReportReason) => void {
  const { t } = useTranslation();
  const { showToast } = useFeedback();
  const { mutate: sendReport } = useReportMutation(kind, contentId);

  // Operators read the reason in the console, which is in English.
  return (reason) =>
    sendReport(t(`social.reportReasons.${reason}`, { lng: 'en' }), {
      onSuccess: () => showToast({ message: t(`social.reported.${kind}`) }),
    });
}
