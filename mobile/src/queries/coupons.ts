import { skipToken, useQuery, useQueryClient, type UseQueryResult } from '@tanstack/react-query';
import { getOfferedCoupon, previewCoupon } from 'wislet-client/api';
import type { Address, CartLine, CouponPreview, OfferedCoupon } from 'wislet-client/types';
import { keepOffline } from './core/persistence';
import { useScreenQuery } from './core/useScreenQuery';
import { queryKeys } from './queryKeys';

/** The code for the next order, or ''. It lasts until an order is placed. */
export function useCouponCode(): [string, (code: string) => void] {
  const queryClient = useQueryClient();
  const { data: code = '' } = useQuery<string>({
    queryKey: queryKeys.couponCode,
    queryFn: skipToken,
    ...keepOffline(),
  });
  return [code, (newCode) => void queryClient.setQueryData(queryKeys.couponCode, newCode)];
}

export function useCouponPreviewQuery(
  couponCode: string,
  address: Address | undefined,
  lines: CartLine[],
): UseQueryResult<CouponPreview> {
  return useScreenQuery({
    queryKey: queryKeys.couponPreview({ couponCode, address, lines }),
    queryFn: async () => (await previewCoupon({ body: { couponCode, addressId: address?.id } })).data,
    enabled: couponCode !== '' && lines.length > 0,
    gcTime: 0,
  });
}

export function useOfferedCouponQuery(couponId: string): UseQueryResult<OfferedCoupon> {
  return useScreenQuery({
    queryKey: queryKeys.offeredCoupon(couponId),
    queryFn: async () => (await getOfferedCoupon({ path: { id: couponId } })).data,
  });
}
