import { hash } from 'node:crypto';
import { LRUCache } from 'lru-cache';
import { getProduct } from '#api/catalog/products/products.service.js';
import type { Database } from '#database/database.js';
import type { LocalizedText } from '#text/localized-text.js';
import { answerProductQuestion } from './built-in/product-answerer.js';
import { extractProductFacts } from './built-in/product-facts.js';
import type { AssistantReply, ProductQuestion } from './product-assistant.js';
import { listSuggestedQuestions } from './suggested-questions.js';

// Finding the suggestions costs up to 24 questions.
const suggestionsByProductHash = new LRUCache<string, LocalizedText[]>({ max: 10_000 });

export function answerQuestion(_database: Database, question: ProductQuestion): AssistantReply {
  return answerProductQuestion(question, extractProductFacts(question.product));
}

export function suggestQuestions(database: Database, productId: string): LocalizedText[] {
  const product = getProduct(database, productId);
  const productHash = hash('sha1', JSON.stringify(product));
  const suggestions = suggestionsByProductHash.get(productHash) ?? listSuggestedQuestions(product);
  suggestionsByProductHash.set(productHash, suggestions);
  return suggestions;
}
