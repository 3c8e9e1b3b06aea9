import { useController, type Control } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import type { TextInputProps } from 'react-native';

import { TextField } from '@/shared/ui';

type GroupNameFieldProps = TextInputProps & { control: Control<{ name: string }> };

export function GroupNameField({ control, ...props }: GroupNameFieldProps) {
  const { t } = useTranslation('conversations');
  const {
    field: { ref, value, onChange, onBlur },
    fieldState: { error },
  } = useController({ control, name: 'name' });
  return (
    <TextField
      ref={ref}
      label={t('group.name')}
      placeholder={t('group.namePlaceholder')}
      enterKeyHint="done"
      value={value}
      error={error?.message}
      onChangeText={onChange}
      onBlur={onBlur}
      {...props}
    />
  );
}
