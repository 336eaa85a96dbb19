import { z } from 'zod';
import {
  type AssistantReply,
  createUnknownReply,
  type ProductAssistant,
  type ProductQuestion,
} from '#api/discovery/assistant/product-assistant.js';
import { detectLocale } from '#api/discovery/assistant/question-language.js';
import type { ModelServerClient } from './model-server-client.js';
import { buildMessages, getFieldsBySource } from './model-server-prompt.js';

const MAX_TOKEN_COUNT = 300;

const replySchema = z.object({ answer: z.string(), sources: z.array(z.string()) });

export class ModelServerAssistant implements ProductAssistant {
  constructor(private readonly client: ModelServerClient) {}

  async answerQuestion(question: ProductQuestion, signal: AbortSignal): Promise<AssistantReply> {
    const locale = detectLocale(question.text) ?? question.interfaceLocale;
    const { answer, sources } = await this.client.requestReply({
      messages: buildMessages(question, locale),
      replySchema,
      maxTokenCount: MAX_TOKEN_COUNT,
      signal,
    });

    const fieldsBySource = getFieldsBySource(question.product);
    const isGrounded = sources.length > 0 && sources.every((source) => fieldsBySource.has(source));
    return isGrounded && answer.trim() !== ''
      ? { answer: answer.trim(), sources: [...new Set(sources)] }
      : createUnknownReply(locale);
  }
}
