import type { UseQueryResult } from '@tanstack/react-query';
import { listSellerApplications, submitSellerApplication } from 'wislet-client/api';
import type { Governorate, SellerApplication } from 'wislet-client/types';
import type { Mutation } from './core/useOptimisticMutation';
import { usePhotoUpload, type UploadState } from './core/usePhotoUpload';
import { useScreenQuery } from './core/useScreenQuery';
import { useWriteMutation } from './core/useWriteMutation';
import { queryKeys } from './queryKeys';

export interface ApplicationDraft {
  businessName: string;
  category: string;
  governorate: Governorate;
  phone: string;
  socialLink: string;
  description: string;
  photoUris: string[];
}

interface ApplicationState {
  application: SellerApplication | null;
  canReapply: boolean;
}

export function useLatestApplicationQuery(): UseQueryResult<ApplicationState> {
  return useScreenQuery({
    queryKey: queryKeys.sellerApplication,
    queryFn: async () => {
      const [application = null] = (await listSellerApplications({ query: { limit: 1 } })).data.items;
      const reapplyAt = application?.reapplyAt;
      return {
        application,
        canReapply: typeof reapplyAt === 'string' && Date.parse(reapplyAt) <= Date.now(),
      };
    },
  });
}

export function useSubmitApplicationMutation(): Mutation<ApplicationDraft, SellerApplication> & UploadState {
  const { uploadPhotos, ...uploadState } = usePhotoUpload('logo');
  const mutation = useWriteMutation({
    sendRequest: async ({ photoUris, socialLink, ...fields }: ApplicationDraft) => {
      const [logoUrl] = await uploadPhotos(photoUris);
      return submitSellerApplication({ body: { ...fields, socialLink: socialLink.trim() || null, logoUrl } });
    },
    staleQueryKeys: [queryKeys.sellerApplication],
    isErrorShownInline: true,
  });
  return { ...mutation, ...uploadState };
}
