import { Controller, useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { Button, ErrorText, Sheet, TextField } from '@/shared/ui';

import { useCorrectTranscript } from '../hooks/use-message-mutations';
import type { Message } from '../lib/message';

type CorrectionSheetProps = { message: Message; onClose: () => void };

export function CorrectionSheet(props: CorrectionSheetProps) {
  const { t } = useTranslation('messages');
  return (
    <Sheet
      visible
      title={t('actions.correct')}
      subtitle={t('correction.subtitle')}
      onClose={props.onClose}
    >
      <CorrectionForm {...props} />
    </Sheet>
  );
}

function CorrectionForm({ message, onClose }: CorrectionSheetProps) {
  const { t } = useTranslation(['messages', 'common']);
  const correction = useCorrectTranscript();
  const { control, handleSubmit, formState } = useForm({
    defaultValues: { transcript: message.transcript ?? '' },
  });
  const saveTranscript = handleSubmit(({ transcript }) =>
    correction.mutate({ message, transcript }, { onSuccess: onClose }),
  );

  return (
    <>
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
        disabled={!formState.isDirty}
        loading={correction.isPending}
        onPress={() => saveTranscript()}
      />
    </>
  );
}

const styles = StyleSheet.create({
  field: { minHeight: 96, maxHeight: 180, paddingVertical: 14, textAlignVertical: 'top' },
});
