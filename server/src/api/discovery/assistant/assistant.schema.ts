import { z } from 'zod';
import { createTextSchema, idSchema, localizedTextSchema, timestampSchema } from '#http/schemas.js';

export const questionSchema = z.object({ text: createTextSchema(1, 500) }).meta({ id: 'QuestionInput' });

const sourcesSchema = z
  .array(z.string())
  .describe(
    'The product fields that the answer uses: price, stock, options, sizeChart, weight, store, title, ' +
      'returnWindowDays, description or attributes.<index>. Empty for "I don\'t know" and for a question.',
  );

const remainingQuestionCountSchema = z.int().describe('For the current calendar day in Asia/Beirut.');

export const assistantAnswerSchema = z
  .object({
    id: idSchema,
    answer: z.string(),
    sources: sourcesSchema,
    remainingQuestionCount: remainingQuestionCountSchema,
  })
  .meta({ id: 'AssistantAnswer' });
export type AssistantAnswer = z.infer<typeof assistantAnswerSchema>;

const aiChatMessageSchema = z
  .object({
    id: idSchema,
    role: z.enum(['user', 'assistant']),
    text: z.string(),
    sources: sourcesSchema,
    at: timestampSchema,
  })
  .meta({ id: 'AiChatMessage' });
export type AiChatMessage = z.infer<typeof aiChatMessageSchema>;

export const aiChatSchema = z
  .object({
    messages: z.array(aiChatMessageSchema).describe('Oldest first.'),
    suggestedQuestions: z.array(localizedTextSchema),
    remainingQuestionCount: remainingQuestionCountSchema,
  })
  .meta({ id: 'AiChat' });
export type AiChat = z.infer<typeof aiChatSchema>;
