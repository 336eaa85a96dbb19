import { useQuery, type UseQueryResult } from '@tanstack/react-query';
import { useGetList } from 'react-admin';
import {
  getDashboard,
  getSettings,
  listCategories,
  listCouriers,
  listDeliveryRates,
} from 'wislet-client/api';
import type {
  Category,
  CourierAccount,
  Dashboard,
  DeliveryRate,
  OperatorStore,
  Settings,
} from 'wislet-client/types';
import { getRefetchInterval } from './createQueryClient';

const DASHBOARD_REFETCH_INTERVAL_MS = 60_000;

export const DELIVERY_RATES_QUERY_KEY = ['delivery-rates'];
export const SETTINGS_QUERY_KEY = ['settings'];

/** A form starts from current data, and is not reloaded when the operator returns from another window. */
export const FORM_QUERY_OPTIONS = { gcTime: 0, refetchOnWindowFocus: false };

export function useDashboardQuery(): UseQueryResult<Dashboard> {
  return useQuery({
    queryKey: ['dashboard'],
    queryFn: async () => (await getDashboard()).data,
    refetchInterval: (query) => getRefetchInterval(query) || DASHBOARD_REFETCH_INTERVAL_MS,
  });
}

/** Each root category is followed by its subcategories. */
export function useCategoriesQuery(): UseQueryResult<Category[]> {
  return useQuery({
    queryKey: ['categories'],
    queryFn: async () => {
      const { items } = (await listCategories()).data;
      return items
        .filter(({ parentId }) => parentId === null)
        .flatMap((root) => [root, ...items.filter(({ parentId }) => parentId === root.id)]);
    },
  });
}

export function useCouriersQuery(): UseQueryResult<CourierAccount[]> {
  return useQuery({ queryKey: ['all-couriers'], queryFn: async () => (await listCouriers()).data.items });
}

export function useDeliveryRatesQuery(): UseQueryResult<DeliveryRate[]> {
  return useQuery({
    ...FORM_QUERY_OPTIONS,
    queryKey: DELIVERY_RATES_QUERY_KEY,
    queryFn: async () => (await listDeliveryRates()).data.items,
  });
}

export function useSettingsQuery(): UseQueryResult<Settings> {
  return useQuery({
    ...FORM_QUERY_OPTIONS,
    queryKey: SETTINGS_QUERY_KEY,
    queryFn: async () => (await getSettings()).data,
  });
}

export function useStoreByName(storeName: string): OperatorStore | undefined {
  const { data: stores } = useGetList<OperatorStore>('stores', { filter: { q: storeName } });
  return stores?.find(({ name }) => name.toLowerCase() === storeName.trim().toLowerCase());
}
