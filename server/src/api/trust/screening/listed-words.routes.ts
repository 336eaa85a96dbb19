import { defineRoute } from '#http/route.js';
import { getListedWords } from './listed-words.repository.js';
import { changeListedWords } from './listed-words.service.js';
import { listedWordsChangeSchema, listedWordsSchema } from './screening.schema.js';

export const listedWordRoutes = [
  defineRoute({
    method: 'get',
    path: '/operator/listed-words',
    operationId: 'getListedWords',
    summary: 'List the words and phrases that hold a text for review',
    access: 'operator',
    response: listedWordsSchema,
    handler: ({ context }) => ({ words: getListedWords(context.database) }),
  }),
  defineRoute({
    method: 'patch',
    path: '/operator/listed-words',
    operationId: 'changeListedWords',
    summary: 'Change the listed words',
    access: 'operator',
    body: listedWordsChangeSchema,
    response: listedWordsSchema,
    audit: {
      readParts: ({ context }) => [
        { values: Object.fromEntries(getListedWords(context.database).map((word) => [word, 'listed'])) },
      ],
    },
    handler: ({ context, body }) => ({ words: changeListedWords(context.database, body) }),
  }),
];
