export const IMAGE_SEARCH_WORKER_URL = new URL('./image-search.worker.js', import.meta.url);
export const SIMILAR_PRODUCTS_WORKER_URL = new URL('./similar-products.worker.js', import.meta.url);
