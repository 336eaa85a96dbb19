export { listOperatorProducts } from './operator-products.repository.js';
