import { Multimap } from '#text/multimap.js';
import { splitWords } from '#text/words.js';

/** In the order of the vocabulary's columns. */
export const LANGUAGES = ['en', 'fr', 'tr'] as const;
export type Language = (typeof LANGUAGES)[number];

// Plurals, and the possessive that ends a Turkish compound (çanta, sırt çantası). Forms that do not exist match nothing.
const INFLECTIONS: Record<Language, [pattern: RegExp, replacements: string[]][]> = {
  en: [
    [/[^s]$/, ['$&s']],
    [/(?:[sxo]|[cs]h)$/, ['$&es']],
    [/y$/, ['ies']],
    [/fe?$/, ['ves']],
  ],
  fr: [
    [/^\S+/, ['$&s']],
    [/^\S+u\b/, ['$&x']],
    [/\S{3,}/g, ['$&s']],
  ],
  tr: [
    [/[aiou][^aeiou]*$/, ['$&lar', '$&lari']],
    [/[eiou][^aeiou]*$/, ['$&ler', '$&leri']],
    [/[aeiou]$/, ['$&si', '$&su']],
    [/[^aeiou]$/, ['$&i', '$&u']],
    [/k$/, ['gi', 'gu']],
    [/p$/, ['bi', 'bu']],
    [/t$/, ['di']],
  ],
};

/** As splitWords, but the Turkish dotless ı equals i, as it does in capitals, and the French d' is the word de. */
export function splitLabelWords(text: string): string[] {
  return splitWords(text.replaceAll('ı', 'i').replace(/\bd['’]/gi, 'de '));
}

/** Values by term, where a term is one or more words. */
export class TermIndex<Value> {
  private readonly valuesByTerm = new Multimap<string, Value>();
  private readonly valuesByInflection = new Multimap<string, Value>();
  private readonly maxWordCountByFirstWord = new Map<string, number>();

  addTerm(name: string, value: Value): void {
    this.addForm(this.valuesByTerm, splitLabelWords(name).join(' '), value);
  }

  addInflectedTerm(name: string, language: Language, value: Value): void {
    const term = splitLabelWords(name).join(' ');
    this.addForm(this.valuesByTerm, term, value);
    const forms = INFLECTIONS[language].flatMap(([pattern, replacements]) =>
      replacements.map((replacement) => term.replace(pattern, replacement)),
    );
    new Set(forms.filter((form) => form !== term)).forEach((form) =>
      this.addForm(this.valuesByInflection, form, value),
    );
  }

  /** Returns the longest term that starts at words[index]. A listed term hides an inflection that is spelled alike. */
  findTerm(words: string[], index: number): { wordCount: number; values: readonly Value[] } | undefined {
    const maxWordCount = this.maxWordCountByFirstWord.get(words[index] ?? '') ?? 0;
    for (let wordCount = Math.min(maxWordCount, words.length - index); wordCount > 0; wordCount--) {
      const form = words.slice(index, index + wordCount).join(' ');
      const listedValues = this.valuesByTerm.get(form);
      const values = listedValues.length > 0 ? listedValues : this.valuesByInflection.get(form);
      if (values.length > 0) {
        return { wordCount, values };
      }
    }
    return undefined;
  }

  private addForm(valuesByForm: Multimap<string, Value>, form: string, value: Value): void {
    const words = form.split(' ');
    const firstWord = words[0] ?? '';
    valuesByForm.add(form, value);
    this.maxWordCountByFirstWord.set(
      firstWord,
      Math.max(words.length, this.maxWordCountByFirstWord.get(firstWord) ?? 0),
    );
  }
}
