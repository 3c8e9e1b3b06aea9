import { zodResolver } from '@hookform/resolvers/zod';
import { Controller, useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { getErrorCode } from '@/shared/api';
import { useErrorMessage } from '@/shared/lib/use-error-message';
import { Button, TextField } from '@/shared/ui';

import { useRequestCode, type CodeRequest } from '../hooks/use-sign-in';
import { emailFormSchema } from '../lib/sign-in-input';

type EmailStepProps = {
  initialEmail: string;
  onChangeEmail: (email: string) => void;
  onCodeSent: (request: CodeRequest) => void;
};

export function EmailStep({ initialEmail, onChangeEmail, onCodeSent }: EmailStepProps) {
  const { t } = useTranslation('auth');
  const getErrorMessage = useErrorMessage();
  const requestCode = useRequestCode();
  const { control, handleSubmit } = useForm({
    resolver: zodResolver(emailFormSchema),
    defaultValues: { email: initialEmail },
  });

  const submitEmail = handleSubmit(({ email }) => {
    if (!requestCode.isPending) requestCode.mutate(email, { onSuccess: onCodeSent });
  });

  function getFieldError(isMalformed: boolean): string | undefined {
    if (isMalformed || getErrorCode(requestCode.error) === 'invalid_input') {
      return t('email.invalid');
    }
    return requestCode.error ? getErrorMessage(requestCode.error) : undefined;
  }

  return (
    <View style={styles.step}>
      <Controller
        control={control}
        name="email"
        render={({ field, fieldState }) => (
          <TextField
            label={t('email.label')}
            placeholder={t('email.placeholder')}
            error={getFieldError(fieldState.invalid)}
            value={field.value}
            onChangeText={(email) => {
              field.onChange(email);
              onChangeEmail(email);
              if (requestCode.isError) requestCode.reset();
            }}
            onSubmitEditing={() => submitEmail()}
            autoFocus
            autoCapitalize="none"
            autoComplete="email"
            autoCorrect={false}
            inputMode="email"
            enterKeyHint="send"
            submitBehavior="submit"
          />
        )}
      />
      <Button
        label={t('email.submit')}
        loading={requestCode.isPending}
        onPress={() => submitEmail()}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  step: { gap: 16 },
});
