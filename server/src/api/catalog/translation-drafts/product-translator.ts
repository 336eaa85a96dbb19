import type { ProductText } from './translation-drafts.schema.js';

export interface ProductTranslator {
  /** Rejects if the translation fails or signal aborts. */
  translateToArabic(text: ProductText, signal: AbortSignal): Promise<ProductText>;
}
