import { StackActions, useNavigation } from '@react-navigation/native';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { TicketReplyInputSchema } from 'wislet-client/schemas';
import type { SupportTicket } from 'wislet-client/types';
import { hasErrorCode } from '../../api/problem';
import { MessageComposer } from '../../components/chat/MessageComposer';
import { useMessageDraft } from '../../components/chat/useMessageDraft';
import { useDiscardGuard } from '../../components/forms/useDiscardGuard';
import { PhotoSourcePrompt } from '../../components/photos/PhotoSourcePrompt';
import { PickedPhoto } from '../../components/photos/PickedPhoto';
import { usePhotoSelection } from '../../components/photos/usePhotoSelection';
import { Button } from '../../components/ui/Button';
import { IconButton } from '../../components/ui/IconButton';
import { Row } from '../../components/ui/layout';
import { ErrorNotice, Notice } from '../../components/ui/Notice';
import { ProgressBar } from '../../components/ui/ProgressBar';
import { useReplyToTicketMutation } from '../../queries/tickets';

const FIELD_SCHEMAS = TicketReplyInputSchema.properties;

interface ReplyComposerProps {
  ticket: SupportTicket;
  recoveredPhotoUri: string | undefined;
}

/** If the ticket is closed or full, the unsent reply stays and can start a new ticket. */
export function ReplyComposer({ ticket, recoveredPhotoUri }: ReplyComposerProps): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { mutate, error, isPending, uploadProgress, rejectedPhotoUri } = useReplyToTicketMutation(ticket.id);
  const draft = useMessageDraft();
  const [photoUris, setPhotoUris] = useState(recoveredPhotoUri ? [recoveredPhotoUri] : []);
  const photoSelection = usePhotoSelection({ name: 'Ticket', params: { ticketId: ticket.id } }, (uri) =>
    setPhotoUris((uris) => [...uris, uri]),
  );
  const hasDraft = draft.hasText || photoUris.length > 0;
  const { allowLeaving } = useDiscardGuard(hasDraft);
  const isClosed = ticket.status === 'closed';
  const canReply = !isClosed && !hasErrorCode(error, 'reply_limit_reached');

  function removePhotos(removedUris: string[]): void {
    setPhotoUris((uris) => uris.filter((uri) => !removedUris.includes(uri)));
  }

  function sendReply(message: string): void {
    const removeSentDraft = (): void => {
      draft.removeSentText(message);
      removePhotos(photoUris);
    };
    mutate({ message, photoUris }, { onSuccess: removeSentDraft });
  }

  function startNewTicket(): void {
    const unsentReply = hasDraft ? { message: draft.getText(), photoUris } : undefined;
    allowLeaving();
    navigation.dispatch(
      StackActions.replace('NewTicket', {
        orderId: ticket.orderId ?? undefined,
        productId: ticket.product?.id,
        draft: unsentReply,
      }),
    );
  }

  const attachButton = (
    <IconButton
      icon="camera-plus-outline"
      tone="primary"
      shape="square"
      label={t('photos.addPhoto')}
      disabled={!canReply || photoUris.length >= FIELD_SCHEMAS.photos.maxItems}
      onPress={photoSelection.sourceSheet.openSheet}
    />
  );

  return (
    <>
      {canReply ? (
        <ErrorNotice error={hasErrorCode(error, 'ticket_closed') ? null : error} />
      ) : (
        <Notice
          tone="neutral"
          message={t(isClosed ? 'errors.ticket_closed' : 'errors.reply_limit_reached')}
        />
      )}
      <PhotoSourcePrompt title={t('photos.addPhoto')} selection={photoSelection} />
      {photoUris.length > 0 && (
        <Row gap="sm">
          {photoUris.map((uri) => (
            <PickedPhoto
              key={uri}
              uri={uri}
              isRejected={uri === rejectedPhotoUri}
              onRemove={() => removePhotos([uri])}
            />
          ))}
        </Row>
      )}
      {uploadProgress !== undefined && (
        <ProgressBar label={t('photos.uploading')} progress={uploadProgress} />
      )}
      {(canReply || hasDraft) && (
        <MessageComposer
          placeholder={t('support.replyPlaceholder')}
          draft={draft}
          maxLength={FIELD_SCHEMAS.text.maxLength}
          isSending={isPending}
          disabled={!canReply}
          isMultiline
          hasAttachments={photoUris.length > 0}
          attachButton={attachButton}

          onSend={sendReply}
        />
      )}
      {!canReply && (
        <Button
          variant="secondary"
          label={t(hasDraft ? 'support.continueInNewTicket' : 'support.newTicket')}
          onPress={startNewTicket}
        />
      )}
    </>
  );
}
