import { zodResolver } from '@hookform/resolvers/zod';
import { EMAIL_CODE_LENGTH, EMAIL_CODE_LIFETIME_MINUTES, emailCodeSchema } from '@sunsill/core';
import { useController, useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { z } from 'zod';

import { typography } from '../../../shared/theme';
import { Button, Column, TextField, useSnackbar } from '../../../shared/ui';
import { useAccountRequest } from '../hooks/useAccountRequest';

const codeFormSchema = z.object({ code: emailCodeSchema });

interface CodeFormProps {
  onSubmit: (code: string) => Promise<void>;
  onResend: () => Promise<void>;
  onChangeEmail: () => void;
}

export function CodeForm({ onSubmit, onResend, onChangeEmail }: CodeFormProps) {
  const { t } = useTranslation('account', { keyPrefix: 'code' });
  const showSnackbar = useSnackbar();
  const { control, handleSubmit, reset } = useForm({
    resolver: zodResolver(codeFormSchema),
    defaultValues: { code: '' },
    // Correcting a wrong code passes through incomplete ones, which are not errors yet.
    reValidateMode: 'onSubmit',
  });
  const { field, fieldState } = useController({ control, name: 'code' });

  const signInRequest = useAccountRequest(onSubmit);
  const resendRequest = useAccountRequest(async () => {
    signInRequest.clearError();
    reset();
    await onResend();
    showSnackbar({ message: t('resent') });
  });
  const submitForm = handleSubmit(({ code }) => signInRequest.sendRequest(code));

  function changeCode(text: string) {
    signInRequest.clearError();
    resendRequest.clearError();
    field.onChange(text);
    if (emailCodeSchema.safeParse(text).success) void submitForm();
  }

  const requestError = signInRequest.errorMessage ?? resendRequest.errorMessage;
  return (
    <Column gap="md">
      <TextField
        ref={field.ref}
        autoFocus
        label={t('label', { length: EMAIL_CODE_LENGTH })}
        hint={t('hint', { minutes: EMAIL_CODE_LIFETIME_MINUTES })}
        value={field.value}
        error={fieldState.invalid ? t('invalid', { length: EMAIL_CODE_LENGTH }) : requestError}
        autoComplete="one-time-code"
        inputMode="numeric"
        onChangeText={changeCode}
        onSubmitEditing={() => submitForm()}
        style={styles.input}
      />
      <Button title={t('submit')} isLoading={signInRequest.isPending} onPress={submitForm} />
      <Column>
        <Button
          isCompact
          title={t('resend')}
          variant="text"
          isLoading={resendRequest.isPending}
          onPress={resendRequest.sendRequest}
        />
        <Button isCompact title={t('changeEmail')} variant="text" onPress={onChangeEmail} />
      </Column>
    </Column>
  );
}

const styles = StyleSheet.create({
  input: {
    fontFamily: typography.strong.fontFamily,
    fontSize: 26,
    letterSpacing: 8,
    textAlign: 'center',
  },
});
