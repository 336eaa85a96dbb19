import { hash } from 'node:crypto';
import { LRUCache } from 'lru-cache';
import { getProduct } from '#api/catalog/products/products.service.js';
import type { Database } from '#database/database.js';
import type { LocalizedText } from '#text/localized-text.js';
import { createProductAnswerer } from './built-in/product-answerer.js';
import type { AssistantReply, ProductQuestion } from './product-assistant.js';
import { listSuggestedQuestions } from './suggested-questions.js';

// Finding the suggestions costs up to 24 questions.
const suggestionsByProductHash = new LRUCache<string, LocalizedText[]>({ max: 10_000 });

export function answerQuestion(_database: Database, question: ProductQuestion): AssistantReply {
  return createProductAnswerer(question.product)(question);
}

export function suggestQuestions(database: Database, productId: string): LocalizedText[] {
  const product = getProduct(database, productId);
  const productHash = hash('sha1', JSON.stringify(product));
  const suggestions = suggestionsByProductHash.get(productHash) ?? listSuggestedQuestions(product);
  suggestionsByProductHash.set(productHash, suggestions);
  return suggestions;
}
