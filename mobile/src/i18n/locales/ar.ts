import account from './ar/account.json';
import common from './ar/common.json';
import community from './ar/community.json';
import errors from './ar/errors.json';
import offers from './ar/offers.json';
import orders from './ar/orders.json';
import seller from './ar/seller.json';
import shopping from './ar/shopping.json';

export const ar = {
  ...account,
  ...common,
  ...community,
  ...errors,
  ...offers,
  ...orders,
  ...seller,
  ...shopping,
};
