import type { UseQueryResult } from '@tanstack/react-query';
import { getExchangeRate, listDeliveryRates } from 'wislet-client/api';
import { calculateDeliveryUsd } from 'wislet-client/money';
import type { ExchangeRate, Governorate } from 'wislet-client/types';
import { useScreenQuery } from './core/useScreenQuery';
import { queryKeys } from './queryKeys';

export interface DeliveryQuote {
  status: 'available' | 'no_address' | 'loading' | 'unavailable_area' | 'request_failed';
  /** 0 unless status is available. */
  deliveryUsd: number;
}

export function useDeliveryQuote(
  governorate: Governorate | undefined,
  weightGrams: number,
): DeliveryQuote & { refetch: () => void } {
  const {
    data: rates,
    fetchStatus,
    refetch,
  } = useScreenQuery({
    queryKey: queryKeys.deliveryRates,
    queryFn: async () => (await listDeliveryRates()).data.items,
  });
  const rate = rates?.find((candidate) => candidate.governorate === governorate);

  function getStatus(): DeliveryQuote['status'] {
    if (governorate === undefined) {
      return 'no_address';
    }
    if (rate === undefined) {
      return fetchStatus === 'fetching' ? 'loading' : 'request_failed';
    }
    return rate.available ? 'available' : 'unavailable_area';
  }

  return {
    status: getStatus(),
    deliveryUsd: rate?.available ? calculateDeliveryUsd(rate, weightGrams) : 0,
    refetch: () => void refetch(),
  };
}

/** lbpPerUsd is null until an operator has set it. */
export function useExchangeRateQuery(): UseQueryResult<ExchangeRate> {
  return useScreenQuery({
    queryKey: queryKeys.exchangeRate,
    queryFn: async () => (await getExchangeRate()).data,
  });
}
