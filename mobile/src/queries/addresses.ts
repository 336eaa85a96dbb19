import type { UseQueryResult } from '@tanstack/react-query';
import { createAddress, deleteAddress, listAddresses, updateAddress } from 'wislet-client/api';
import type { Address, AddressInput } from 'wislet-client/types';
import { useIsSignedIn } from '../context/ServicesContext';
import { staleTimesMs } from './core/createQueryClient';
import { keepOffline } from './core/persistence';
import type { Mutation } from './core/useOptimisticMutation';
import { useScreenQuery } from './core/useScreenQuery';
import { useWriteMutation } from './core/useWriteMutation';
import { queryKeys } from './queryKeys';

/** The default address comes first. */
export function useAddressesQuery(): UseQueryResult<Address[]> {
  return useScreenQuery({
    queryKey: queryKeys.addresses,
    queryFn: async () => {
      const { items } = (await listAddresses({ query: { limit: 100 } })).data;
      return items.sort((first, second) => Number(second.isDefault) - Number(first.isDefault));
    },
    enabled: useIsSignedIn(),
    staleTime: staleTimesMs.catalog,
    ...keepOffline(),
  });
}

/** Without addressId it creates an address. */
export function useSaveAddressMutation(addressId: string | undefined): Mutation<AddressInput, Address> {
  return useWriteMutation({
    sendRequest: (body) =>
      addressId === undefined ? createAddress({ body }) : updateAddress({ path: { id: addressId }, body }),
    staleQueryKeys: [queryKeys.addresses],
    isErrorShownInline: true,
  });
}

export function useDeleteAddressMutation(): Mutation<string> {
  return useWriteMutation({
    sendRequest: (addressId) => deleteAddress({ path: { id: addressId } }),
    staleQueryKeys: [queryKeys.addresses],
  });
}
