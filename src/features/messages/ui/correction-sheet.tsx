import { Controller, useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { typography } from '@/shared/theme';
import { Button, ErrorText, Sheet, TextField, useSheetDiscardGuard } from '@/shared/ui';

import { useCorrectTranscript } from '../hooks/use-message-mutations';
import type { Message } from '../lib/message';

export function CorrectionSheet({ message, onClose }: { message: Message; onClose: () => void }) {
  const { t } = useTranslation(['messages', 'common']);
  const correction = useCorrectTranscript();
  const {
    control,
    handleSubmit,
    formState: { isDirty },
  } = useForm({ defaultValues: { transcript: message.transcript ?? '' } });
  const saveTranscript = handleSubmit(({ transcript }) =>
    correction.mutate({ message, transcript }, { onSuccess: onClose }),
  );
  const sheetProps = useSheetDiscardGuard(isDirty, onClose);

  return (
    <Sheet {...sheetProps} title={t('actions.correct')} subtitle={t('correction.subtitle')}>
      <Controller
        name="transcript"
        control={control}
        rules={{ validate: (transcript) => transcript.trim() !== '' || t('correction.required') }}
        render={({ field, fieldState }) => (
          <TextField
            multiline
            autoFocus
            label={t('correction.field')}
            value={field.value}
            error={fieldState.error?.message}
            style={styles.field}
            onChangeText={field.onChange}
          />
        )}
      />
      <ErrorText error={correction.error} />
      <Button
        label={t('common:save')}
        disabled={!isDirty}
        loading={correction.isPending}
        onPress={() => saveTranscript()}
      />
    </Sheet>
  );
}

const styles = StyleSheet.create({
  field: {
    ...typography.body,
    minHeight: 96,
    maxHeight: 180,
    marginVertical: 12,
    paddingVertical: 0,
    textAlignVertical: 'top',
  },
});
