import ChevronRight from 'lucide-react-native/icons/chevron-right';
import { useState, type ReactNode, type Ref } from 'react';
import { TextInput, View, type TextInputProps } from 'react-native';

import { useAnnouncement } from '@/shared/lib/use-announcement';
import { createThemedStyles, fonts, MAX_FONT_SCALE, radii, sizes, useTheme } from '@/shared/theme';

import { Icon } from './icon';
import { PressableScale } from './pressable-scale';
import { Text } from './text';

type FieldProps = {
  label: string;
  hint?: string;
  /** Replaces `hint` and marks the field as invalid. */
  error?: string;
};

function Field({ label, hint, error, children }: FieldProps & { children: ReactNode }) {
  const styles = useStyles();
  const note = error ?? hint;
  useAnnouncement(error);
  return (
    <View style={styles.field}>
      <Text
        aria-hidden
        variant="secondary"
        weight="semiBold"
        color="secondaryText"
        style={styles.annotation}
      >
        {label}
      </Text>
      {children}
      {note ? (
        <Text
          role={error ? 'alert' : undefined}

          variant="caption"
          color={error ? 'danger' : 'secondaryText'}
          style={styles.annotation}
        >
          {note}
        </Text>
      ) : null}
    </View>
  );
}

type TextFieldProps = FieldProps &
  TextInputProps & { prefix?: string; trailing?: ReactNode; ref?: Ref<TextInput> };

export function TextField({
  label,
  hint,
  error,
  prefix,
  trailing,
  style,
  onFocus,
  onBlur,
  ...props
}: TextFieldProps) {
  const styles = useStyles();
  const { colors, scheme } = useTheme();
  const [isFocused, setIsFocused] = useState(false);
  return (
    <Field label={label} hint={hint} error={error}>
      <View style={[styles.box, isFocused && styles.focused, Boolean(error) && styles.invalid]}>
        {prefix ? (
          <Text aria-hidden variant="button" color="secondaryText">
            {prefix}
          </Text>
        ) : null}
        <TextInput
          aria-label={label}
          accessibilityHint={error ?? hint}
          maxFontSizeMultiplier={MAX_FONT_SCALE}
          placeholderTextColor={colors.secondaryText}
          cursorColor={colors.text}
          keyboardAppearance={scheme}
          onFocus={(event) => {
            setIsFocused(true);
            onFocus?.(event);
          }}
          onBlur={(event) => {
            setIsFocused(false);
            onBlur?.(event);
          }}
          style={[styles.input, !props.value && styles.placeholder, style]}
          {...props}
        />
        {trailing}
      </View>
    </Field>
  );
}

type SelectFieldProps = FieldProps & { value: string; onPress: () => void };

/** A field whose value is chosen in a sheet that `onPress` opens. */
export function SelectField({ value, onPress, ...field }: SelectFieldProps) {
  const styles = useStyles();
  return (
    <Field {...field}>
      <PressableScale
        aria-label={`${field.label}, ${value}`}
        onPress={onPress}
        pressedScale={0.985}
        style={styles.box}
      >
        <Text variant="button" style={styles.value}>
          {value}
        </Text>
        <Icon icon={ChevronRight} color="secondaryText" />
      </PressableScale>
    </Field>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  field: { gap: 7 },
  annotation: { paddingHorizontal: 8 },
  box: {
    flexDirection: 'row',
    alignItems: 'center',
    minHeight: sizes.button,
    paddingHorizontal: 14,
    borderRadius: radii.row,
    borderWidth: 2,
    borderColor: colors.surface,
    backgroundColor: colors.surface,
  },
  focused: { borderColor: colors.text },
  invalid: { borderColor: colors.danger },
  input: {
    flex: 1,
    alignSelf: 'stretch',
    minWidth: 0,
    paddingHorizontal: 0,
    paddingVertical: 14,
    fontFamily: fonts.semiBold,
    fontSize: 18,
    color: colors.text,
  },
  placeholder: { fontFamily: fonts.medium },
  value: { flex: 1, paddingVertical: 8 },
}));
