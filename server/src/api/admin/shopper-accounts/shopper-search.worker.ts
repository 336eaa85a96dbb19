export { listOperatorShoppers } from './shopper-accounts.repository.js';
