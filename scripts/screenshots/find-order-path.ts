import * as api from 'wislet-client/api';
import type { ListOperatorOrdersData, OperatorOrder } from 'wislet-client/types';

/** Returns a lookup of the console path of the first listed order that isMatch accepts. */
export function findOrderPath(
  query: ListOperatorOrdersData['query'],
  isMatch: (order: OperatorOrder) => boolean = () => true,
): (operatorToken: string) => Promise<string> {
  return async (auth) => {
    for (const { id } of (await api.listOperatorOrders({ auth, query })).data.items) {
      if (isMatch((await api.getOperatorOrder({ auth, path: { id } })).data)) {
        return `orders/${id}`;
      }
    }
    throw new Error(`no demo order matches ${JSON.stringify(query)}`);
  };
}
