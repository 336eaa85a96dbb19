import type { ReactElement } from 'react';
import { TextInput } from 'react-admin';

export function SearchFilter({ label }: { label: string }): ReactElement {
  return <TextInput source="q" type="search" label={label} helperText={false} />;
}
