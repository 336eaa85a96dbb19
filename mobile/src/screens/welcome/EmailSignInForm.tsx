import type { ReactElement } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { SubmitFooter } from '../../components/forms/SubmitFooter';
import { useFieldErrors } from '../../components/forms/useFieldErrors';
import { Row } from '../../components/ui/layout';
import { TextLink } from '../../components/ui/TextLink';
import { usePasswordSignInMutation, useRequestResetCodeMutation } from '../../queries/signIn';
import { spacing } from '../../theme/tokens';
import { CodeRequestNotice } from '../../components/codes/CodeRequestNotice';
import { EmailField, PasswordField } from '../../components/forms/credentialFields';
import type { SignInFormProps } from './WelcomeStep';

export function EmailSignInForm({ recipient, onStepChange }: SignInFormProps): ReactElement {
  const { t } = useTranslation();
  const form = useForm({
    defaultValues: { email: recipient, password: '' },
  });
  const { control, handleSubmit, getValues, trigger } = form;
  const signInMutation = useFieldErrors(form, usePasswordSignInMutation());
  const resetCodeMutation = useRequestResetCodeMutation();
  const submitForm = handleSubmit((credentials) => signInMutation.mutate(credentials));

  async function startPasswordReset(): Promise<void> {
    if (await trigger('email', { shouldFocus: true })) {
      const email = getValues('email');
      resetCodeMutation.mutate(email, {
        onSuccess: () => onStepChange({ name: 'passwordReset', recipient: email }),
      });
    }
  }

  return (
    <>
      <EmailField control={control} name="email" />
      <PasswordField control={control} name="password" label={t('signIn.password')} onSubmit={submitForm} />
      {resetCodeMutation.error && (
        <CodeRequestNotice
          error={resetCodeMutation.error}
          onEnterCode={(earlierCode) =>
            onStepChange({ name: 'passwordReset', recipient: resetCodeMutation.variables, earlierCode })
          }
        />
      )}
      <SubmitFooter label={t('signIn.signIn')} mutation={signInMutation} onSubmit={submitForm} />
      <Row gap="xl" isWrapping style={styles.links}>
        <TextLink
          color="primary"
          label={t('signIn.createAccount')}
          onPress={() => onStepChange({ name: 'registration', recipient: getValues('email') })}
        />
        <TextLink
          color="textMuted"
          label={t('signIn.forgotPassword')}
          requiresConnection
          onPress={() => void startPasswordReset()}
        />
      </Row>
    </>
  );
}

const styles = StyleSheet.create({
  links: { justifyContent: 'space-between', paddingTop: spacing.xs },
});
