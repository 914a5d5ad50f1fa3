import { PASSWORD_CODE_LENGTH, setPasswordSchema, TEXT_LIMITS } from '@upwell/contract';
import { useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard, type TextInput } from 'react-native';
import { FormError } from '../../components/auth/FormError';
import { PasswordField } from '../../components/auth/PasswordField';
import {
  Button,
  DetailHeader,
  Screen,
  SectionHeading,
  showToast,
  TextField,
} from '../../components/common';
import { parseFields, useSubmission } from '../../hooks/useSubmission';
import { translateFieldIssue } from '../../i18n';
import type { AuthScreenProps } from '../../navigation/types';
import { signIn, useAppDispatch, useServices } from '../../store';

export function SetPasswordScreen({ navigation, route }: AuthScreenProps<'SetPassword'>) {
  const { email } = route.params;
  const { t } = useTranslation('auth', { keyPrefix: 'setPassword' });
  const { api } = useServices();
  const dispatch = useAppDispatch();
  const [code, setCode] = useState('');
  const [password, setPassword] = useState('');
  const passwordInputRef = useRef<TextInput>(null);
  const { isBusy, failure, clearFailure, runSubmission } = useSubmission();
  const codeRequest = useSubmission();

  async function savePassword() {
    Keyboard.dismiss();
    await api.setPassword(parseFields(setPasswordSchema, { email, code, password }));
    const result = await dispatch(signIn({ grant: 'password', email, password }));
    if (result.ok) return;
    // The code is used up, so a retry belongs on Sign-in.
    showToast(t('saved'), { tone: 'success' });
    navigation.goBack();
  }

  async function resendCode() {
    await api.sendCode({ email });
    showToast(t('resent'), { tone: 'success' });
  }

  return (
    <Screen
      isScrollable
      header={<DetailHeader title={t('title')} subtitle={email} />}
      footer={
        <>
          <FormError failure={failure} fieldNames={['code', 'password']} />
          <Button label={t('submit')} isBusy={isBusy} onPress={() => runSubmission(savePassword)} />
        </>
      }
    >
      <SectionHeading
        icon="email-outline"
        title={t('codeHeading')}
        subtitle={t('codeSent', { length: PASSWORD_CODE_LENGTH })}
      />
      <TextField
        label={t('code')}
        placeholder={t('code')}
        isLabelHidden
        value={code}
        error={translateFieldIssue(failure?.fieldIssues?.code)}
        inputMode="numeric"
        autoComplete="one-time-code"
        enterKeyHint="next"
        onChangeText={text => {
          setCode(text.replace(/\s/g, ''));
          clearFailure();
        }}
        onSubmitEditing={() => passwordInputRef.current?.focus()}
      />
      <FormError failure={codeRequest.failure} fieldNames={[]} />
      <Button
        label={t('resend')}
        variant="text"
        size="small"
        className="-mr-3 -mt-2 self-end"
        isBusy={codeRequest.isBusy}
        onPress={() => codeRequest.runSubmission(resendCode)}
      />
      <SectionHeading
        icon="lock-outline"
        title={t('passwordHeading')}
        subtitle={t('passwordHint', { length: TEXT_LIMITS.password.min })}
      />
      <PasswordField
        ref={passwordInputRef}
        label={t('newPassword')}
        placeholder={t('newPassword')}
        isLabelHidden
        value={password}
        error={translateFieldIssue(failure?.fieldIssues?.password)}
        autoComplete="new-password"
        onChangeText={text => {
          setPassword(text);
          clearFailure();
        }}
        onSubmitEditing={() => runSubmission(savePassword)}
      />
    </Screen>
  );
}
