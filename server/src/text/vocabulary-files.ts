import { readdirSync, readFileSync } from 'node:fs';

const VOCABULARY_URL = new URL('../../vocabulary/', import.meta.url);

interface VocabularyRow {
  section: string;
  columns: string[][];
}

/** A line is a `# comment`, a `[section]` header, or columns separated by `|` that hold comma-separated values. */
export function readVocabularyFile(relativePath: string): VocabularyRow[] {
  const rows: VocabularyRow[] = [];
  let section = '';
  for (const line of readFileSync(new URL(relativePath, VOCABULARY_URL), 'utf8').split(/\r?\n/)) {
    if (line.startsWith('[')) {
      section = line.slice(1, -1);
    } else if (line !== '' && !line.startsWith('#')) {
      const columns = line.split('|').map((column) =>
        column
          .split(',')
          .map((value) => value.trim())
          .filter(Boolean),
      );
      rows.push({ section, columns });
    }
  }
  return rows;
}

export function readVocabularyDirectory(directoryName: string): VocabularyRow[] {
  return readdirSync(new URL(directoryName, VOCABULARY_URL))
    .filter((fileName) => fileName.endsWith('.txt'))
    .sort()
    .flatMap((fileName) => readVocabularyFile(`${directoryName}/${fileName}`));
}

/** Defers loadValue to the first call, so that the vocabulary adds nothing to start-up time. */
export function createLazyGetter<Value>(loadValue: () => Value): () => Value {
  let value: Value | undefined;
  return () => (value ??= loadValue());
}
