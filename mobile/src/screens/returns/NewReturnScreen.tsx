import { useState, type ReactElement } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { ReturnReasonSchema, ReturnRequestSchema } from 'wislet-client/schemas';
import type { OrderReturn, ReturnReason } from 'wislet-client/types';
import { isClientError } from '../../api/problem';
import { FormPhotosField } from '../../components/forms/FormPhotosField';
import { FormTextField } from '../../components/forms/FormTextField';
import { useDiscardGuard } from '../../components/forms/useDiscardGuard';
import { useFieldErrors } from '../../components/forms/useFieldErrors';
import { Chip } from '../../components/ui/Chip';
import { Row } from '../../components/ui/layout';
import { QueryFallback } from '../../components/ui/QueryBoundary';
import { Screen } from '../../components/ui/Screen';
import { ScreenHeader } from '../../components/ui/ScreenHeader';
import { ScrollContent } from '../../components/ui/ScrollContent';
import { SectionHeader } from '../../components/ui/SectionHeader';
import { listChosenUnits, type LineChoice } from '../../domain/returns';
import type { ScreenProps } from '../../navigation/types';
import { useOrderQuery } from '../../queries/orders';
import {
  useExchangeOptionsQuery,
  useRequestReturnMutation,
  type ReturnSelection,
} from '../../queries/returns';
import { ReturnFooter } from './ReturnFooter';
import { ReturnLineCard } from './ReturnLineCard';

const FIELD_SCHEMAS = ReturnRequestSchema.properties;

export function NewReturnScreen({ navigation, route }: ScreenProps<'NewReturn'>): ReactElement {
  const { t } = useTranslation();
  const { orderId, photoUri } = route.params;
  const orderQuery = useOrderQuery(orderId);
  const optionsQuery = useExchangeOptionsQuery(orderId);
  const [reason, setReason] = useState<ReturnReason | null>(null);
  const [choices, setChoices] = useState<Partial<Record<string, LineChoice>>>({});
  const form = useForm({ defaultValues: { note: '', photoUris: photoUri ? [photoUri] : [] } });
  const { control, handleSubmit, formState } = form;
  const mutation = useFieldErrors(form, useRequestReturnMutation(orderId));
  const chosenUnits = listChosenUnits(choices);
  const { allowLeaving } = useDiscardGuard(
    formState.isDirty || photoUri !== undefined || chosenUnits.length > 0,
  );
  const header = <ScreenHeader title={t('returns.start')} />;

  function showReturn({ id }: OrderReturn): void {
    allowLeaving();
    navigation.replace('Return', { returnId: id });
  }

  function clearRefusal(): void {
    if (isClientError(mutation.error)) {
      mutation.reset();
    }
  }

  function submitForm(selection: ReturnSelection): Promise<void> {
    return handleSubmit((fields) =>
      mutation.mutate({ ...selection, ...fields }, { onSuccess: showReturn }),
    )();
  }

  if (orderQuery.data === undefined || optionsQuery.data === undefined) {
    return (
      <Screen header={header}>
        <QueryFallback query={orderQuery.data === undefined ? orderQuery : optionsQuery} />
      </Screen>
    );
  }
  const lines = orderQuery.data.lines.filter(({ id, returnableQty }) => returnableQty > 0 || id in choices);
  const selection = reason !== null && chosenUnits.length > 0 ? { reason, lines: chosenUnits } : undefined;
  return (
    <Screen
      header={header}
      footer={
        <ReturnFooter orderId={orderId} selection={selection} mutation={mutation} onSubmit={submitForm} />
      }
    >
      <ScrollContent>
        <SectionHeader title={t('returns.whyTitle')} />
        <Row gap="sm" isWrapping>
          {ReturnReasonSchema.enum.map((option) => (
            <Chip
              key={option}
              label={t(`returnReason.${option}`)}
              isSelected={option === reason}
              onPress={() => {
                clearRefusal();
                setReason(option);
              }}
            />
          ))}
        </Row>
        <SectionHeader title={t('returns.itemsTitle')} />
        {lines.map((line) => (
          <ReturnLineCard
            key={line.id}
            line={line}
            variants={optionsQuery.data.find(({ lineId }) => lineId === line.id)?.variants ?? []}
            reason={reason}
            choice={choices[line.id] ?? { quantity: 0 }}
            onChange={(choice) => {
              clearRefusal();
              setChoices({ ...choices, [line.id]: choice });
            }}
          />
        ))}
        <FormTextField
          control={control}
          name="note"
          label={t('returns.note')}
          maxLength={FIELD_SCHEMAS.note.maxLength}
          isOptional
          multiline
        />
        <FormPhotosField
          control={control}
          name="photoUris"
          label={t('returns.photos')}
          maxCount={FIELD_SCHEMAS.photos.maxItems}
          rejectedUri={mutation.rejectedPhotoUri}
          destination={{ name: 'NewReturn', params: { orderId } }}
        />
      </ScrollContent>
    </Screen>
  );
}
