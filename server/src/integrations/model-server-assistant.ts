import { z } from 'zod';
import {
  type AssistantReply,
  createUnknownReply,
  type ProductAssistant,
  type ProductQuestion,
} from '#api/discovery/assistant/product-assistant.js';
import { detectLocale } from '#api/discovery/assistant/question-language.js';
import { buildMessages, getFieldsBySource } from './model-server-prompt.js';

const MAX_TOKEN_COUNT = 300;

const completionSchema = z.object({
  choices: z.array(
    z.object({
      finish_reason: z.string().nullish(),
      message: z.object({ content: z.string().nullish(), refusal: z.string().nullish() }),
    }),
  ),
});

const replySchema = z.object({ answer: z.string(), sources: z.array(z.string()) });

/** The errors of JSON.parse quote their input, which may repeat the question, and errors are logged. */
function parseJson<Value>(schema: z.ZodType<Value>, text: string, description: string): Value {
  try {
    return schema.parse(JSON.parse(text));
  } catch {
    throw new Error(`the model server's ${description} is malformed`);
  }
}

/** A client of the OpenAI Chat Completions protocol. baseUrl is the URL that `/chat/completions` is appended to. */
export class ModelServerAssistant implements ProductAssistant {
  private readonly completionsUrl: URL;

  constructor(
    baseUrl: string,
    private readonly model: string | undefined,
    private readonly apiKey?: string,
  ) {
    this.completionsUrl = new URL(baseUrl);
    // llama.cpp, vLLM and Ollama all serve the protocol under /v1.
    const basePath = this.completionsUrl.pathname.replace(/\/$/, '') || '/v1';
    this.completionsUrl.pathname = `${basePath}/chat/completions`;
  }

  async answerQuestion(question: ProductQuestion, signal: AbortSignal): Promise<AssistantReply> {
    const locale = detectLocale(question.text) ?? question.interfaceLocale;
    const content = await this.requestCompletion(buildMessages(question, locale), signal);
    // A server that ignores response_format may wrap the object in a Markdown code block.
    const { answer, sources } = parseJson(replySchema, /\{.*\}/s.exec(content)?.[0] ?? '', 'message content');

    const fieldsBySource = getFieldsBySource(question.product);
    const isGrounded = sources.length > 0 && sources.every((source) => fieldsBySource.has(source));
    return isGrounded && answer.trim() !== ''
      ? { answer: answer.trim(), sources: [...new Set(sources)] }
      : createUnknownReply(locale);
  }

  private async requestCompletion(messages: object[], signal: AbortSignal): Promise<string> {
    const response = await fetch(this.completionsUrl, {
      method: 'POST',
      headers: {
        'Content-Type': 'application/json',
        ...(this.apiKey && { Authorization: `Bearer ${this.apiKey}` }),
      },
      body: JSON.stringify({
        model: this.model,
        messages,
        temperature: 0,
        max_tokens: MAX_TOKEN_COUNT,
        // A reasoning model would otherwise spend max_tokens before it starts its answer.
        reasoning_effort: 'none',
        response_format: {
          type: 'json_schema',
          json_schema: { name: 'reply', strict: true, schema: z.toJSONSchema(replySchema) },
        },
      }),
      signal,
    });
    const body = await response.text();
    if (!response.ok) {
      throw new Error(`the model server responded with status ${response.status}`);
    }
    const [choice] = parseJson(completionSchema, body, 'response body').choices;
    if (choice === undefined || choice.message.refusal || choice.finish_reason === 'content_filter') {
      throw new Error('the model server refused the question');
    }
    return choice.message.content ?? '';
  }
}
