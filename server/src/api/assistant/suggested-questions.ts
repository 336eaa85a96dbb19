import type { LocalizedText } from '../../http/schemas.js';
import type { Product } from '../products/products.schema.js';

export function listSuggestedQuestions(_product: Product): LocalizedText[] {
  return [{ en: 'How much is it?', ar: 'كم سعره؟' }];
}
