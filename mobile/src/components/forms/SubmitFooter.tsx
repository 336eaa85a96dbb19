import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { isClientError } from '../../api/problem';
import { Button } from '../ui/Button';
import { ErrorNotice } from '../ui/Notice';
import { ProgressBar } from '../ui/ProgressBar';

interface SubmitFooterProps {
  label: string;
  mutation: { error: Error | null; isPending: boolean; uploadProgress?: number };
  onSubmit: () => Promise<void>;
}

/** A form's submit button, with its upload progress and error. After a network failure it offers a retry. */
export function SubmitFooter({ label, mutation, onSubmit }: SubmitFooterProps): ReactElement {
  const { t } = useTranslation();
  const { error, isPending, uploadProgress } = mutation;
  const canRetry = error !== null && !isClientError(error);

  return (
    <>
      <ErrorNotice error={error} />
      {uploadProgress !== undefined && (
        <ProgressBar label={t('photos.uploading')} progress={uploadProgress} />
      )}
      <Button
        label={canRetry ? t('common.tryAgain') : label}
        isLoading={isPending}
        requiresConnection
        onPress={() => void onSubmit()}
      />
    </>
  );
}
