import { zodResolver } from '@hookform/resolvers/zod';
import { emailCodeRequestSchema } from '@sunsill/core';
import { useController, useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { Button, Column, TextField } from '../../../shared/ui';
import { useAccountRequest } from '../hooks/useAccountRequest';

interface EmailFormProps {
  defaultEmail: string;
  onSubmit: (email: string) => Promise<void>;
}

export function EmailForm({ defaultEmail, onSubmit }: EmailFormProps) {
  const { t } = useTranslation('account', { keyPrefix: 'signIn' });
  const request = useAccountRequest(onSubmit);
  const { control, handleSubmit } = useForm({
    resolver: zodResolver(emailCodeRequestSchema),
    defaultValues: { email: defaultEmail },
  });
  const { field, fieldState } = useController({ control, name: 'email' });
  const submitForm = handleSubmit(({ email }) => request.sendRequest(email));

  function changeEmail(text: string) {
    request.clearError();
    field.onChange(text);
  }

  return (
    <Column gap="md">
      <TextField
        ref={field.ref}
        label={t('email')}
        placeholder={t('emailPlaceholder')}
        value={field.value}
        error={fieldState.invalid ? t('emailInvalid') : request.errorMessage}
        autoCapitalize="none"
        autoComplete="email"
        autoCorrect={false}
        enterKeyHint="send"
        inputMode="email"
        onChangeText={changeEmail}
        onSubmitEditing={() => submitForm()}
      />
      <Button title={t('sendCode')} isLoading={request.isPending} onPress={submitForm} />
    </Column>
  );
}
