import { z } from 'zod';
import { createTextSchema } from '#http/schemas.js';
import { splitWords } from '#text/words.js';

export const MAX_LISTED_WORD_COUNT = 1000;

export const holdSchema = z
  .object({ reason: z.enum(['listed_word', 'link', 'phone_number', 'earlier_removal']), match: z.string() })
  .meta({ id: 'Hold', description: 'Why a text waits for review.' });
export type Hold = z.infer<typeof holdSchema>;

export const REMOVAL_HOLD: Hold = { reason: 'earlier_removal', match: '' };

const listedWordSchema = createTextSchema(1, 60)
  .toLowerCase()
  .refine((text) => splitWords(text).length > 0, 'must have a letter or a digit');

export const listedWordsSchema = z.object({ words: z.array(z.string()) }).meta({ id: 'ListedWords' });

export const listedWordsChangeSchema = z.object({
  added: z.array(listedWordSchema).max(MAX_LISTED_WORD_COUNT).default([]),
  removed: z.array(listedWordSchema).max(MAX_LISTED_WORD_COUNT).default([]),
});
export type ListedWordsChange = z.infer<typeof listedWordsChangeSchema>;
