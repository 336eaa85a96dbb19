import type { Product } from '#api/catalog/products/products.schema.js';
import type { Locale } from '#text/localized-text.js';
import type { AiChatMessage } from './assistant.schema.js';

export interface ProductQuestion {
  product: Product;
  text: string;
  /** The latest messages of this chat, oldest first. */
  history: AiChatMessage[];
  /** The language of the answer when the question is in Arabizi, or has no words. */
  interfaceLocale: Locale;
}

export interface AssistantReply {
  answer: string;
  sources: string[];
}

export interface ProductAssistant {
  /** Rejects on a refusal or failure. signal aborts when the request times out. */
  answerQuestion(question: ProductQuestion, signal: AbortSignal): Promise<AssistantReply>;
}

const UNKNOWN_ANSWER: Record<Locale, string> = {
  en: "I don't know. The product details don't say.",
  ar: 'لا أعرف. تفاصيل المنتج لا تذكر ذلك.',
};

export function createUnknownReply(locale: Locale): AssistantReply {
  return { answer: UNKNOWN_ANSWER[locale], sources: [] };
}
