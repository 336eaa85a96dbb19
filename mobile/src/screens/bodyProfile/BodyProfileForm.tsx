import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useController, useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import type { BodyProfile, BodyProfileInput } from 'wislet-client/types';
import { SubmitFooter } from '../../components/forms/SubmitFooter';
import { useDiscardGuard } from '../../components/forms/useDiscardGuard';
import { useFieldErrors } from '../../components/forms/useFieldErrors';
import { useGridItemWidth } from '../../components/product/ProductGrid';
import { Button } from '../../components/ui/Button';
import { Row } from '../../components/ui/layout';
import { Notice } from '../../components/ui/Notice';
import { PickerField } from '../../components/ui/PickerField';
import { Screen } from '../../components/ui/Screen';
import { ScreenHeader } from '../../components/ui/ScreenHeader';
import { ScrollContent } from '../../components/ui/ScrollContent';
import { useFeedback } from '../../context/FeedbackContext';
import { BODY_FIELD_NAMES, getFieldUnit } from '../../domain/bodyProfile';
import { useDeleteBodyProfileMutation, useSaveBodyProfileMutation } from '../../queries/bodyProfile';
import { MeasurementField } from './MeasurementField';
import { MeasuringGuide } from './MeasuringGuide';

export function BodyProfileForm({
  profile,
  onSaved,
}: {
  profile: BodyProfile | null;
  onSaved: () => void;
}): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { showDialog } = useFeedback();
  const form = useForm<BodyProfileInput>({
    defaultValues: profile ?? { unitPref: 'metric' },
  });
  const { control, handleSubmit, formState } = form;
  const { value: unitSystem = 'metric', onChange: setUnitSystem } = useController({
    control,
    name: 'unitPref',
  }).field;
  const { allowLeaving } = useDiscardGuard(Object.keys(formState.dirtyFields).length > 0);
  const saveMutation = useFieldErrors(form, useSaveBodyProfileMutation());
  const deleteMutation = useDeleteBodyProfileMutation();
  const fieldWidth = useGridItemWidth();

  const submitForm = handleSubmit((values) =>
    saveMutation.mutate(values, {
      onSuccess: () => {
        allowLeaving();
        onSaved();
      },
    }),
  );

  function closeForm(): void {
    allowLeaving();
    navigation.goBack();
  }

  function confirmDeletion(): void {
    showDialog({
      title: t('bodyProfile.deleteTitle'),
      message: t('bodyProfile.deleteMessage'),
      actions: [
        {
          label: t('common.delete'),
          isDestructive: true,
          onPress: () => deleteMutation.mutate(undefined, { onSuccess: closeForm }),
        },
      ],
    });
  }

  return (
    <Screen
      header={<ScreenHeader title={t('bodyProfile.title')} />}
      footer={<SubmitFooter label={t('common.save')} mutation={saveMutation} onSubmit={submitForm} />}
    >
      <ScrollContent>
        <MeasuringGuide />
        <PickerField
          label={t('bodyProfile.units')}
          options={[
            { value: 'metric', label: t('bodyProfile.metric') },
            { value: 'imperial', label: t('bodyProfile.imperial') },
          ]}
          value={unitSystem}
          onChange={setUnitSystem}
        />
        <Row isWrapping align="flex-start">
          {BODY_FIELD_NAMES.map((name) => (
            <View key={name} style={{ width: fieldWidth }}>
              <MeasurementField control={control} name={name} unit={getFieldUnit(name, unitSystem)} />
            </View>
          ))}
        </Row>
        <Notice tone="primary" icon="lock-outline" message={t('bodyProfile.privacy')} />
        {profile && (
          <Button
            variant="destructiveText"
            label={t('bodyProfile.delete')}
            isLoading={deleteMutation.isPending}
            requiresConnection
            onPress={confirmDeletion}
          />
        )}
      </ScrollContent>
    </Screen>
  );
}
