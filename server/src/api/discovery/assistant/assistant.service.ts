import { once } from 'node:events';
import { getUser } from '#api/accounts/users/users.repository.js';
import { isProductListed } from '#api/catalog/products/products.repository.js';
import { getProduct } from '#api/catalog/products/products.service.js';
import { addDays, getBeirutDayStart } from '#beirut-days.js';
import { type Clock, formatBeirutDate, getTimestamp } from '#clock.js';
import type { AppContext } from '#context.js';
import { ApiError, assertFound, createLimitError, requireFound } from '#http/api-error.js';
import type { AiChat, AssistantAnswer } from './assistant.schema.js';
import { runQuestionSuggestionTask } from './built-in-assistant.js';
import { type ChatKey, insertChatMessage, listChatMessages } from './chats.repository.js';
import type { AssistantReply, ProductQuestion } from './product-assistant.js';
import {
  decrementQuestionCount,
  getQuestionCount,
  incrementQuestionCount,
  type QuotaKey,
} from './question-quotas.repository.js';

const DAILY_QUESTION_LIMIT = 30;
const SHOWN_MESSAGE_COUNT = 100;
const HISTORY_MESSAGE_COUNT = 8;

function getQuotaKey(clock: Clock, userId: string): QuotaKey {
  return { userId, beirutDate: formatBeirutDate(getTimestamp(clock)) };
}

function getRemainingQuestionCount({ database, clock }: AppContext, userId: string): number {
  return DAILY_QUESTION_LIMIT - getQuestionCount(database, getQuotaKey(clock, userId));
}

/** The race enforces the timeout even if the implementation ignores the signal. */
async function requestReply(
  { productAssistant, config }: AppContext,
  question: ProductQuestion,
): Promise<AssistantReply> {
  const signal = AbortSignal.timeout(config.assistantTimeoutMs);
  return await Promise.race([
    productAssistant.answerQuestion(question, signal),
    once(signal, 'abort').then(() => {
      throw new Error(`the assistant did not answer within ${config.assistantTimeoutMs} ms`);
    }),
  ]);
}

export async function askProductQuestion(
  context: AppContext,
  chatKey: ChatKey,
  text: string,
): Promise<AssistantAnswer> {
  const { database, clock, logger } = context;
  const question = {
    text,
    product: getProduct(database, chatKey.productId),
    history: listChatMessages(database, chatKey, HISTORY_MESSAGE_COUNT),
    interfaceLocale: getUser(database, chatKey.userId).locale,
  };
  const askedAt = getTimestamp(clock);

  // The question counts before it is answered, so concurrent requests cannot exceed the limit.
  const quotaKey = getQuotaKey(clock, chatKey.userId);
  if (!incrementQuestionCount(database, quotaKey, DAILY_QUESTION_LIMIT)) {
    throw createLimitError(
      'question_limit_reached',
      `at most ${DAILY_QUESTION_LIMIT} questions a day are allowed`,
      Date.parse(getBeirutDayStart(addDays(quotaKey.beirutDate, 1))) - clock.getTimeMs(),
    );
  }
  const { answer, sources } = await requestReply(context, question).catch(async (error: unknown) => {
    await database.waitUntilWritable();
    decrementQuestionCount(database, quotaKey);
    logger.warn({ error }, 'assistant failed');
    throw new ApiError('assistant_unavailable', 'the assistant refused the question, failed or timed out');
  });

  await database.waitUntilWritable();
  const id = database.runTransaction(() => {
    insertChatMessage(database, chatKey, { role: 'user', text, sources: [], at: askedAt });
    return insertChatMessage(database, chatKey, {
      role: 'assistant',
      text: answer,
      sources,
      at: getTimestamp(clock),
    });
  });
  return { id, answer, sources, remainingQuestionCount: getRemainingQuestionCount(context, chatKey.userId) };
}

/** Returns the chat's latest answer to the question text. */
export function getStoredAnswer(context: AppContext, chatKey: ChatKey, text: string): AssistantAnswer {
  const messages = listChatMessages(context.database, chatKey, SHOWN_MESSAGE_COUNT);
  const answer = requireFound(
    messages.findLast(({ role }, index) => role === 'assistant' && messages[index - 1]?.text === text),
    'the answer to this question',
  );
  return {
    id: answer.id,
    answer: answer.text,
    sources: answer.sources,
    remainingQuestionCount: getRemainingQuestionCount(context, chatKey.userId),
  };
}

export async function getProductChat(context: AppContext, chatKey: ChatKey): Promise<AiChat> {
  assertFound(isProductListed(context.database, chatKey.productId), `product ${chatKey.productId}`);
  return {
    suggestedQuestions: await runQuestionSuggestionTask(context.workerPools, chatKey.productId),
    messages: listChatMessages(context.database, chatKey, SHOWN_MESSAGE_COUNT),
    remainingQuestionCount: getRemainingQuestionCount(context, chatKey.userId),
  };
}
