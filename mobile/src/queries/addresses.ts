import { skipToken, useQuery, useQueryClient } from '@tanstack/react-query';
import { randomUUID } from 'expo-crypto';
import { useRef, useState } from 'react';
import { createAddress, deleteAddress, listAddresses, updateAddress } from 'wislet-client/api';
import type { Address, AddressInput } from 'wislet-client/types';
import { findProblem } from '../api/problem';
import { useIsSignedIn } from '../context/ServicesContext';
import { staleTimesMs } from './core/createQueryClient';
import { keepOffline } from './core/persistence';
import { useListQuery } from './core/useListQuery';
import type { Mutation } from './core/useOptimisticMutation';
import type { QueryState } from './core/usePagedQuery';
import { useWriteMutation } from './core/useWriteMutation';
import { queryKeys } from './queryKeys';

/** The default address comes first. */
export function useAddressesQuery(): QueryState<Address[]> {
  return useListQuery({
    queryKey: queryKeys.addresses,
    queryFn: async () => {
      const { items } = (await listAddresses({ query: { limit: 100 } })).data;
      return items.sort((first, second) => Number(second.isDefault) - Number(first.isDefault));
    },
    isEmpty: (addresses) => addresses.length === 0,
    enabled: useIsSignedIn(),
    staleTime: staleTimesMs.catalog,
    ...keepOffline(),
  });
}

/** The address of the next order: the one chosen in checkout, or else the default. */
export function useDeliveryAddress(): Address | undefined {
  const addresses = useAddressesQuery().data;
  const { data: chosenAddressId } = useQuery<string | null>({
    queryKey: queryKeys.chosenAddressId,
    queryFn: skipToken,
    ...keepOffline(),
  });
  return addresses?.find(({ id }) => id === chosenAddressId) ?? addresses?.[0];
}

/** The choice lasts until an order is placed. */
export function useChooseAddress(): (addressId: string) => void {
  const queryClient = useQueryClient();
  return (addressId) => void queryClient.setQueryData(queryKeys.chosenAddressId, addressId);
}

/** Without addressId it creates one address. If an earlier save created it unnoticed, the next save edits it. */
export function useSaveAddressMutation(addressId: string | undefined): Mutation<AddressInput, Address> {
  // The key belongs to this form, so that another form can never edit the address that this one created.
  const [idempotencyKey] = useState(randomUUID);
  const createdIdRef = useRef<string>(undefined);

  async function saveAddress(body: AddressInput): Promise<{ data: Address }> {
    const id = addressId ?? createdIdRef.current;
    if (id !== undefined) {
      return updateAddress({ path: { id }, body });
    }
    try {
      return await createAddress({ body, headers: { 'idempotency-key': idempotencyKey } });
    } catch (error) {
      createdIdRef.current = findProblem(error)?.recordId;
      if (createdIdRef.current === undefined) {
        throw error;
      }
      return saveAddress(body);
    }
  }

  return useWriteMutation({
    sendRequest: saveAddress,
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
