import { Translate } from '@mui/icons-material';
import { Button } from '@mui/material';
import { useMutation, useQuery } from '@tanstack/react-query';
import type { ReactElement } from 'react';
import { useFormContext, useFormState, useWatch } from 'react-hook-form';
import { draftTranslation, getTranslationAvailability } from 'wislet-client/api';
import { TranslationSourceSchema } from 'wislet-client/schemas';
import { convertToRequestError } from '../../api/RequestError';
import { Notice } from '../../components/Notice';
import type { ProductValues } from './productValues';

const MAX_DESCRIPTION_LENGTH = TranslationSourceSchema.properties.description.maxLength;

/** A field that a draft filled, and the Arabic text that it held before. */
interface ReplacedText {
  field: 'title' | 'description';
  previousText: string;
}

function describeFailure(error: unknown): string {
  const { code, message } = convertToRequestError(error);
  return code === undefined || code === 'outcome_unknown' || code === 'assistant_unavailable'
    ? 'The translation could not be drafted. Your text is unchanged. Try again.'
    : message;
}

/** Fills the Arabic title and description as unsaved edits. Renders nothing without a model server. */
export function DraftTranslation(): ReactElement | null {
  const { getValues, setValue } = useFormContext<ProductValues>();
  const { dirtyFields } = useFormState<ProductValues>({ name: ['title.ar', 'description.ar'] });
  const [title, description] = useWatch<ProductValues, ['title.en', 'description.en']>({
    name: ['title.en', 'description.en'],
  });
  const isDescriptionTooLong = description.length > MAX_DESCRIPTION_LENGTH;
  const availabilityQuery = useQuery({
    queryKey: ['translation-availability'],
    queryFn: async () => (await getTranslationAvailability()).data.isAvailable,
  });

  function setArabicText(field: ReplacedText['field'], text: string): void {
    setValue(`${field}.ar`, text, { shouldDirty: true, shouldValidate: true });
  }

  async function fillDraft(): Promise<ReplacedText[]> {
    const body = { title, description: isDescriptionTooLong ? '' : description.trim() };
    const requestedTexts = (['title', 'description'] as const)
      .filter((field) => body[field] !== '')
      .map((field) => ({ field, previousText: getValues(`${field}.ar`) }));
    const { data: draft } = await draftTranslation({ body });
    // What the operator typed while waiting stays.
    const replacedTexts = requestedTexts.filter(
      ({ field, previousText }) => getValues(`${field}.ar`) === previousText,
    );
    replacedTexts.forEach(({ field }) => setArabicText(field, draft[field]));
    return replacedTexts;
  }

  const mutation = useMutation({ mutationFn: fillDraft });

  function undoDraft(): void {
    mutation.data?.forEach(({ field, previousText }) => setArabicText(field, previousText));
    mutation.reset();
  }

  if (availabilityQuery.data !== true) {
    return null;
  }
  return (
    <>
      <Button
        variant="outlined"
        startIcon={<Translate />}
        loading={mutation.isPending}
        loadingPosition="start"
        disabled={title.trim() === ''}
        onClick={() => mutation.mutate()}
        sx={{ alignSelf: 'flex-end' }}
      >
        Draft Arabic translation
      </Button>
      {mutation.isError && <Notice>{describeFailure(mutation.error)}</Notice>}
      {mutation.data?.some(({ field }) => dirtyFields[field]?.ar) && (
        <Notice tone="info" action={<Button onClick={undoDraft}>Undo draft</Button>}>
          This is a machine translation. Check it, then save to accept it.
          {isDescriptionTooLong && ' The description is too long to draft.'}
        </Notice>
      )}
    </>
  );
}
