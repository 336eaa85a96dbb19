import type { UseQueryResult } from '@tanstack/react-query';
import { createTicket, getTicket, listTicketReplies, listTickets, replyToTicket } from 'wislet-client/api';
import type { SupportTicket, TicketReply } from 'wislet-client/types';
import type { Mutation } from './core/useOptimisticMutation';
import { usePagedQuery, type PagedQuery } from './core/usePagedQuery';
import { usePhotoUpload, type UploadState } from './core/usePhotoUpload';
import { useScreenQuery } from './core/useScreenQuery';
import { useWriteMutation } from './core/useWriteMutation';
import { queryKeys } from './queryKeys';

interface MessageDraft {
  message: string;
  photoUris: string[];
}

export interface TicketDraft extends MessageDraft {
  /** Empty when the ticket is not about an order. */
  orderId: string;
}

export function useTicketListQuery(): PagedQuery<SupportTicket> {
  return usePagedQuery({
    queryKey: queryKeys.ticketList,
    fetchPage: (cursor) => listTickets({ query: { cursor } }),
  });
}

export function useTicketQuery(ticketId: string): UseQueryResult<SupportTicket> {
  return useScreenQuery({
    queryKey: queryKeys.ticket(ticketId),
    queryFn: async () => (await getTicket({ path: { id: ticketId } })).data,
  });
}

/** The replies that precede ticket.replies, newest first. */
export function useEarlierRepliesQuery(
  { id, earlierRepliesCursor }: SupportTicket,
  isRequested: boolean,
): PagedQuery<TicketReply> {
  const firstCursor = earlierRepliesCursor ?? undefined;

  return usePagedQuery({
    queryKey: [...queryKeys.ticket(id), 'replies', firstCursor],
    fetchPage: (cursor = firstCursor) => listTicketReplies({ path: { id }, query: { cursor, limit: 50 } }),
    enabled: isRequested && firstCursor !== undefined,
  });
}

export function useCreateTicketMutation(
  productId: string | undefined,
): Mutation<TicketDraft, SupportTicket> & UploadState {
  const { uploadPhotos, ...uploadState } = usePhotoUpload('support');
  const mutation = useWriteMutation({
    sendRequest: async ({ orderId, message, photoUris }: TicketDraft) =>
      createTicket({
        body: { orderId: orderId || null, productId, message, photos: await uploadPhotos(photoUris) },
      }),
    staleQueryKeys: [queryKeys.tickets],
    isErrorShownInline: true,
  });
  return { ...mutation, ...uploadState };
}

export function useReplyToTicketMutation(ticketId: string): Mutation<MessageDraft> & UploadState {
  const { uploadPhotos, ...uploadState } = usePhotoUpload('support');
  const mutation = useWriteMutation({
    sendRequest: async ({ message, photoUris }: MessageDraft) =>
      replyToTicket({
        path: { id: ticketId },
        body: { text: message, photos: await uploadPhotos(photoUris) },
      }),
    staleQueryKeys: [queryKeys.tickets],
    isErrorShownInline: true,
  });
  return { ...mutation, ...uploadState };
}
