import { z } from 'zod';

const completionSchema = z.object({
  choices: z.array(
    z.object({
      finish_reason: z.string().nullish(),
      message: z.object({ content: z.string().nullish(), refusal: z.string().nullish() }),
    }),
  ),
});

interface CompletionRequest<Reply> {
  messages: object[];
  replySchema: z.ZodType<Reply>;
  maxTokenCount: number;
  signal: AbortSignal;
}

/** The errors of JSON.parse quote their input, which may repeat a shopper's question, and errors are logged. */
function parseJson<Value>(schema: z.ZodType<Value>, text: string, description: string): Value {
  try {
    return schema.parse(JSON.parse(text));
  } catch {
    throw new Error(`the model server's ${description} is malformed`);
  }
}

/** A client of the OpenAI Chat Completions protocol. baseUrl is the URL that `/chat/completions` is appended to. */
export class ModelServerClient {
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

  async requestReply<Reply>({
    messages,
    replySchema,
    maxTokenCount,
    signal,
  }: CompletionRequest<Reply>): Promise<Reply> {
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
        max_tokens: maxTokenCount,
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
      throw new Error('the model server refused the request');
    }
    // A server that ignores response_format may wrap the object in a Markdown code block.
    return parseJson(replySchema, /\{.*\}/s.exec(choice.message.content ?? '')?.[0] ?? '', 'message content');
  }
}
