import { useQuery, type UseQueryResult } from '@tanstack/react-query';
import { createTicket, getTicket, listTickets, replyToTicket } from 'wislet-client/api';
import type { SupportTicket } from 'wislet-client/types';
import type { Mutation } from './core/useOptimisticMutation';
import { usePagedQuery, type PagedQuery } from './core/usePagedQuery';
import { usePhotoUpload, type UploadProgress } from './core/usePhotoUpload';
import { useWriteMutation } from './core/useWriteMutation';
import { queryKeys } from './queryKeys';

export interface TicketDraft {
  /** Empty when the ticket is not about an order. */
  orderId: string;
  message: string;
  photoUris: string[];
}

export function useTicketListQuery(): PagedQuery<SupportTicket> {
  return usePagedQuery({
    queryKey: queryKeys.ticketList,
    fetchPage: (cursor) => listTickets({ query: { cursor } }),
  });
}

export function useTicketQuery(ticketId: string): UseQueryResult<SupportTicket> {
  return useQuery({
    queryKey: queryKeys.ticket(ticketId),
    queryFn: async () => (await getTicket({ path: { id: ticketId } })).data,
  });
}

export function useCreateTicketMutation(): Mutation<TicketDraft, SupportTicket> & UploadProgress {
  const { uploadPhotos, uploadProgress } = usePhotoUpload('support');
  const mutation = useWriteMutation({
    sendRequest: async ({ orderId, message, photoUris }: TicketDraft) =>
      createTicket({ body: { orderId: orderId || null, message, photos: await uploadPhotos(photoUris) } }),
    staleQueryKeys: [queryKeys.tickets],
    isErrorShownInline: true,
  });
  return { ...mutation, uploadProgress };
}

export function useReplyToTicketMutation(ticketId: string): Mutation<string> {
  return useWriteMutation({
    sendRequest: (text) => replyToTicket({ path: { id: ticketId }, body: { text } }),
    staleQueryKeys: [queryKeys.tickets],
  });
}
