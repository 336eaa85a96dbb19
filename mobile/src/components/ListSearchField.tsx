import type { ReactElement } from 'react';
import { useController } from 'react-hook-form';
import { useDraftText } from './forms/useDraftText';
import { SearchField } from './SearchField';

interface ListSearchFieldProps {
  label?: string;
  submittedText: string;
  onSubmit: (text: string) => void;
}

/** A SearchField that holds its own text, so that typing does not re-render the list under it. */
export function ListSearchField({ label, submittedText, onSubmit }: ListSearchFieldProps): ReactElement {
  const { control } = useDraftText(submittedText);
  const { value, onChange } = useController({ control, name: 'text' }).field;

  function submitText(text: string): void {
    onChange(text);
    onSubmit(text);
  }

  return <SearchField label={label} text={value} onChangeText={onChange} onSubmit={submitText} />;
}
