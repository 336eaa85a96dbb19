import account from './en/account.json';
import common from './en/common.json';
import community from './en/community.json';
import errors from './en/errors.json';
import offers from './en/offers.json';
import orders from './en/orders.json';
import seller from './en/seller.json';
import shopping from './en/shopping.json';

export const en = {
  ...account,
  ...common,
  ...community,
  ...errors,
  ...offers,
  ...orders,
  ...seller,
  ...shopping,
};
