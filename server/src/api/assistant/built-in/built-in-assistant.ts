import { formatUsd } from '../../../money.js';
import {
  createUnknownReply,
  type AssistantReply,
  type ProductAssistant,
  type ProductQuestion,
} from '../product-assistant.js';

export class BuiltInAssistant implements ProductAssistant {
  answerQuestion({ product, text, interfaceLocale }: ProductQuestion): Promise<AssistantReply> {
    return Promise.resolve(
      /how much|price|سعر/i.test(text)
        ? { answer: formatUsd(product.priceUsd), sources: ['price'] }
        : createUnknownReply(interfaceLocale),
    );
  }
}
