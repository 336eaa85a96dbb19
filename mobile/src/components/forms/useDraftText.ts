import { useForm, useWatch, type Control } from 'react-hook-form';

export interface DraftText {
  /** The input reads and writes the text with useController. */
  control: Control<{ text: string }>;
  hasText: boolean;
  /** The text differs from savedText. */
  isEdited: boolean;
  getText: () => string;
  setText: (text: string) => void;
}

/** Holds one input's text without re-rendering the caller on each keystroke. A new savedText replaces the text. */
export function useDraftText(savedText = ''): DraftText {
  const { control, formState, getValues, setValue } = useForm({ values: { text: savedText } });
  const hasText = useWatch({ control, name: 'text', compute: (text) => text.trim() !== '' });

  return {
    control,
    hasText,
    isEdited: formState.isDirty,
    getText: () => getValues('text'),
    setText: (text) => setValue('text', text, { shouldDirty: true }),
  };
}
