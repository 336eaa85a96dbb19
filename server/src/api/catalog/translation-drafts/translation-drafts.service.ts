import type { AppContext } from '#context.js';
import { ApiError } from '#http/api-error.js';
import { hasArabicLetter } from '#text/words.js';
import type { ProductText } from './translation-drafts.schema.js';

/** Stores nothing: the operator accepts a draft by saving the product. */
export async function draftTranslation(
  { productTranslator, config, logger }: AppContext,
  source: ProductText,
): Promise<ProductText> {
  if (productTranslator === undefined) {
    throw new ApiError('assistant_unavailable', 'no model server is configured');
  }
  const signal = AbortSignal.timeout(config.translationTimeoutMs);
  const draft = await productTranslator.translateToArabic(source, signal).catch((error: unknown) => {
    logger.warn({ error }, 'translation failed');
    throw new ApiError('assistant_unavailable', 'the model server refused the text, failed or timed out');
  });

  const hasDescription = source.description !== '';
  const title = draft.title.trim();
  const description = hasDescription ? draft.description.trim() : '';
  if (title === '' || !hasArabicLetter(hasDescription ? description : title)) {
    throw new ApiError('assistant_unavailable', "the model server's draft is incomplete or not in Arabic");
  }
  return { title, description };
}
