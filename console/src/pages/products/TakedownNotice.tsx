import { useQuery } from '@tanstack/react-query';
import type { ReactNode } from 'react';
import { getProductTakedown, takeDownProduct } from 'wislet-client/api';
import { ActionButton } from '../../components/ActionButton';
import { Notice } from '../../components/Notice';

/** Says whether a seller can resume a product that is off. It is hidden for any other product. */
export function TakedownNotice({ productId }: { productId: string }): ReactNode {
  const path = { id: productId };
  const { data: state } = useQuery({
    queryKey: ['takedown', productId],
    queryFn: async () => (await getProductTakedown({ path })).data.state,
  });
  const takeDownButton = (
    <ActionButton
      label="Take down"
      size="small"
      color="warning"
      onClick={() => takeDownProduct({ path }).then(() => 'Product taken down.')}
    />
  );

  return (
    <>
      {state === 'paused' && (
        <Notice action={takeDownButton}>Paused. Its seller can put it back on sale at any time.</Notice>
      )}
      {state === 'taken_down' && (
        <Notice tone="info">Taken down. Its seller needs your approval to put it back on sale.</Notice>
      )}
    </>
  );
}
