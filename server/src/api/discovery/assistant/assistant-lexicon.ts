import { Lexicon } from '#text/lexicon.js';
import { createLazyGetter } from '#text/vocabulary-files.js';

export const getAssistantLexicon = createLazyGetter(() => new Lexicon(['shopping', 'assistant']));
