import type { ReactNode, Ref } from 'react';
import { useTranslation } from 'react-i18next';
import { TextInput, View } from 'react-native';

import { useAnnouncement } from '@/shared/lib/use-announcement';
import {
  createThemedStyles,
  MAX_FONT_SCALE,
  radii,
  sizes,
  typography,
  useTheme,
} from '@/shared/theme';
import { Text } from '@/shared/ui';

/** Keeps scrolled text clear of the field's rounded corners. */
const VERTICAL_MARGIN = (sizes.composer - sizes.touchTarget) / 2;
const VERTICAL_PADDING = (sizes.touchTarget - typography.body.lineHeight) / 2;
const MAX_LINE_COUNT = 5;

type MessageFieldProps = {
  ref: Ref<TextInput>;
  text: string;
  placeholder: string;
  remainingCount: number | null;
  trailing: ReactNode;
  onChangeText: (text: string) => void;
};

export function MessageField({ text, remainingCount, trailing, ...inputProps }: MessageFieldProps) {
  const { t } = useTranslation('composer');
  const { colors, scheme } = useTheme();
  const styles = useStyles();
  const counterText =
    remainingCount === null
      ? null
      : t(remainingCount < 0 ? 'charactersOver' : 'charactersLeft', {
          count: Math.abs(remainingCount),
        });
  useAnnouncement(remainingCount !== null && remainingCount < 0 ? counterText : null);

  return (
    <View style={styles.field}>
      <View style={styles.row}>
        <TextInput
          aria-label={t('message')}
          value={text}
          multiline
          maxFontSizeMultiplier={MAX_FONT_SCALE}
          keyboardAppearance={scheme}
          placeholderTextColor={colors.secondaryText}
          cursorColor={colors.text}
          style={styles.input}
          {...inputProps}
        />
        {trailing}
      </View>
      {remainingCount !== null && (
        <Text
          variant="caption"
          weight="semiBold"
          color={remainingCount < 0 ? 'danger' : 'secondaryText'}
          style={styles.counter}
        >
          {counterText}
        </Text>
      )}
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  field: { flex: 1, borderRadius: radii.bubble, backgroundColor: colors.surface },
  row: { flexDirection: 'row', alignItems: 'center', paddingRight: 16 },
  input: {
    ...typography.body,
    flex: 1,
    minHeight: sizes.touchTarget,
    maxHeight: MAX_LINE_COUNT * typography.body.lineHeight + 2 * VERTICAL_PADDING,
    marginVertical: VERTICAL_MARGIN,
    paddingTop: VERTICAL_PADDING,
    paddingBottom: VERTICAL_PADDING,
    paddingLeft: 18,
    paddingRight: 0,
    color: colors.text,
  },
  counter: { paddingHorizontal: 18, paddingBottom: 10 },
}));
