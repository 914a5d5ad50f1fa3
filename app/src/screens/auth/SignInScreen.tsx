import { useTranslation } from 'react-i18next';
import { AuthLayout } from '../../components/auth/AuthLayout';
import { FormError } from '../../components/auth/FormError';
import { PasswordField } from '../../components/auth/PasswordField';
import { AppText, Button, Notice, TextField } from '../../components/common';
import { useSignInForm } from '../../hooks/useSignInForm';
import { useSubmission } from '../../hooks/useSubmission';
import { translateFieldIssue } from '../../i18n';
import type { AuthScreenProps } from '../../navigation/types';
import { selectHasSessionExpired, useAppSelector, useServices } from '../../store';

export function SignInScreen({ navigation }: AuthScreenProps<'SignIn'>) {
  const { t } = useTranslation('auth');
  const { api } = useServices();
  const hasSessionExpired = useAppSelector(selectHasSessionExpired);
  const form = useSignInForm();
  const codeRequest = useSubmission();
  const { email, stepName, failure } = form;
  const submitLabels = {
    email: t('continueWithSso'),
    password: t('signIn'),
    popupBlocked: t('openSsoWindow'),
  };

  async function sendCode() {
    await api.sendCode({ email });
    navigation.navigate('SetPassword', { email: email.trim() });
  }

  function submitForm() {
    codeRequest.clearFailure();
    void form.submitForm();
  }

  return (
    <AuthLayout>
      {hasSessionExpired && <Notice icon="clock-outline" message={t('sessionExpired')} />}
      <TextField
        variant="pill"
        label={t('email')}
        placeholder={t('emailPlaceholder')}
        value={email}
        error={translateFieldIssue(failure?.fieldIssues?.email)}
        inputMode="email"
        autoComplete="username"
        autoCapitalize="none"
        autoCorrect={false}
        enterKeyHint="next"
        onChangeText={form.changeEmail}
        onSubmitEditing={submitForm}
      />
      {stepName === 'password' && (
        <PasswordField
          variant="pill"
          label={t('password')}
          value={form.password}
          error={translateFieldIssue(failure?.fieldIssues?.password)}
          autoComplete="current-password"
          autoFocus
          onChangeText={form.changePassword}
          onSubmitEditing={submitForm}
        />
      )}
      {stepName === 'popupBlocked' && (
        <Notice icon="open-in-new" tone="warning" message={t('popupBlocked')} />
      )}
      <FormError failure={codeRequest.failure ?? failure} fieldNames={['email', 'password']} />
      <Button label={submitLabels[stepName]} isBusy={form.isBusy} onPress={submitForm} />
      {stepName === 'email' && (
        <AppText variant="caption" color="muted" className="px-4 text-center">
          {t('noSsoHint')}
        </AppText>
      )}
      {stepName === 'password' && (
        <Button
          label={t('forgotPassword')}
          variant="text"
          size="small"
          isBusy={codeRequest.isBusy}
          onPress={() => codeRequest.runSubmission(sendCode)}
        />
      )}
    </AuthLayout>
  );
}
