import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, TextInput, View } from 'react-native';

import { createThemedStyles, radii, sizes, useTheme } from '@/shared/theme';
import { Text } from '@/shared/ui';

import { CODE_LENGTH, parseCode } from '../lib/sign-in-input';

type CodeInputProps = { code: string; isInvalid: boolean; onChangeCode: (code: string) => void };

/** One box per digit, under a single transparent input that receives typing, paste and autofill. */
export function CodeInput({ code, isInvalid, onChangeCode }: CodeInputProps) {
  const { t } = useTranslation('auth');
  const styles = useStyles();
  const { colors, scheme } = useTheme();
  const [isFocused, setIsFocused] = useState(false);
  return (
    <View>
      <View aria-hidden style={styles.boxes}>
        {Array.from({ length: CODE_LENGTH }, (_, index) => (
          <View
            key={index}
            style={[
              styles.box,
              isFocused && index === code.length && styles.activeBox,
              isInvalid && styles.invalidBox,
            ]}
          >
            <Text variant="headline">{code[index]}</Text>
          </View>
        ))}
      </View>
      <TextInput
        aria-label={t('code.label')}
        value={code}
        onChangeText={(text) => onChangeCode(parseCode(text))}
        onFocus={() => setIsFocused(true)}
        onBlur={() => setIsFocused(false)}
        autoFocus
        autoComplete="one-time-code"
        inputMode="numeric"
        keyboardAppearance={scheme}
        caretHidden
        selectionColor={colors.transparent}
        style={[StyleSheet.absoluteFill, styles.input]}
      />
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  boxes: { flexDirection: 'row', gap: 8 },
  box: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    minHeight: sizes.button,
    borderRadius: radii.quote,
    borderWidth: 2,
    borderColor: colors.surface,
    backgroundColor: colors.surface,
  },
  activeBox: { borderColor: colors.text },
  invalidBox: { borderColor: colors.danger },
  // iOS sends no touches to a view whose opacity is 0.01 or less.
  input: { color: colors.transparent, opacity: 0.02 },
}));
