import { useQuery } from '@tanstack/react-query';
import type { ReactElement } from 'react';
import { changeListedWords, getListedWords } from 'wislet-client/api';
import { convertToRequestError, RequestError } from '../../api/RequestError';
import { DialogButton } from '../../components/DialogButton';
import { ContentInput } from '../../components/inputs/ContentInput';

const MAX_TEXT_LENGTH = 60_000;

/** Sends only the differences, so that two operators' edits do not overwrite each other. */
async function saveListedWords(storedWords: string[], text: string): Promise<string> {
  const words = text
    .toLowerCase()
    .split(/[\n,،]/)
    .map((word) => word.trim())
    .filter(Boolean);
  const added = words.filter((word) => !storedWords.includes(word));
  try {
    await changeListedWords({
      body: { added, removed: storedWords.filter((word) => !words.includes(word)) },
    });
  } catch (error) {
    const [path, message] = Object.entries(convertToRequestError(error).fieldErrors)[0] ?? [];
    const word = added[Number(path?.split('.')[1])];
    throw message === undefined
      ? error
      : new RequestError(word === undefined ? `${message}.` : `“${word}”: ${message}.`);
  }
  return 'Listed words saved.';
}

export function ListedWordsButton(): ReactElement | undefined {
  const { data: words } = useQuery({
    queryKey: ['listed-words'],
    queryFn: async () => (await getListedWords()).data.words,
  });

  return (
    words && (
      <DialogButton
        label="Listed words"
        title="Listed words"
        message="A new post, comment or name with one of these waits here. Only whole words match, whatever their case, accents or Arabic spelling."
        submitLabel="Save"
        initialValues={{ text: words.join('\n') }}
        onSubmit={({ text }) => saveListedWords(words, text)}
      >
        <ContentInput
          source="text"
          label="One word or phrase on each line"
          maxLength={MAX_TEXT_LENGTH}
          multiline
        />
      </DialogButton>
    )
  );
}
