import Check from 'lucide-react-native/icons/check';
import { useController, type Control } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator, StyleSheet, View } from 'react-native';

import { useAnnouncement } from '@/shared/lib/use-announcement';
import { useTheme } from '@/shared/theme';
import { Icon, Text, TextField } from '@/shared/ui';

import { useHandleAvailability, type HandleAvailability } from '../hooks/use-handle-availability';
import { normalizeHandle, type ProfileFormValues } from '../lib/profile-form';

const FORBIDDEN_CHARACTER = /[^a-z0-9_]/;

export function HandleField({ control }: { control: Control<ProfileFormValues> }) {
  const { t } = useTranslation(['profile', 'errors']);
  const {
    field: { ref, value, onChange, onBlur },
    fieldState,
    formState,
  } = useController({ control, name: 'handle' });
  const handle = normalizeHandle(value);
  const availability = useHandleAvailability(
    handle === formState.defaultValues?.handle ? '' : handle,
  );

  function getError(): string | undefined {
    if (availability === 'taken' || fieldState.error?.type === 'taken') {
      return t('errors:handle_taken');
    }
    return fieldState.invalid || FORBIDDEN_CHARACTER.test(handle) ? t('handle.invalid') : undefined;
  }

  const error = getError();
  return (
    <TextField
      ref={ref}
      label={t('handle.label')}
      placeholder={t('handle.placeholder')}
      hint={t('handle.hint')}
      error={error}
      prefix="@"
      trailing={!error && <AvailabilityStatus availability={availability} />}
      value={value}
      onChangeText={(text) => onChange(text.replace(/^\s*@/, ''))}
      onBlur={onBlur}
      autoCapitalize="none"
      autoComplete="off"
      autoCorrect={false}
      enterKeyHint="done"
    />
  );
}

function AvailabilityStatus({ availability }: { availability: HandleAvailability }) {
  const { t } = useTranslation('profile');
  const { colors } = useTheme();
  useAnnouncement(availability === 'available' ? t('handle.available') : null);
  if (availability === 'checking') {
    return <ActivityIndicator aria-label={t('handle.checking')} color={colors.secondaryText} />;
  }
  if (availability !== 'available') return null;
  return (
    <View style={styles.status}>
      <Icon icon={Check} size={18} color="success" />
      <Text variant="secondary" weight="semiBold" color="success" maxFontSizeMultiplier={1.3}>
        {t('handle.available')}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  status: { flexDirection: 'row', alignItems: 'center', gap: 4, paddingLeft: 8 },
});
