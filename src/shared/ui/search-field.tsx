import CircleX from 'lucide-react-native/icons/circle-x';
import Search from 'lucide-react-native/icons/search';
import { useTranslation } from 'react-i18next';
import { TextInput, View, type StyleProp, type TextInputProps, type ViewStyle } from 'react-native';

import { createThemedStyles, fonts, MAX_FONT_SCALE, radii, useTheme } from '@/shared/theme';

import { Icon } from './icon';
import { IconButton } from './icon-button';

type SearchFieldProps = Omit<TextInputProps, 'style'> & {
  value: string;
  onChangeText: (text: string) => void;
  /** Also the accessibility label. */
  placeholder: string;
  style?: StyleProp<ViewStyle>;
};

export function SearchField({ style, ...props }: SearchFieldProps) {
  const { t } = useTranslation();
  const styles = useStyles();
  const { colors, scheme } = useTheme();
  return (
    <View style={[styles.box, style]}>
      <Icon icon={Search} />
      <TextInput
        role="searchbox"
        aria-label={props.placeholder}
        autoCapitalize="none"
        autoCorrect={false}
        enterKeyHint="search"
        maxFontSizeMultiplier={MAX_FONT_SCALE}
        placeholderTextColor={colors.secondaryText}
        cursorColor={colors.text}
        keyboardAppearance={scheme}
        style={styles.input}
        {...props}
      />
      {props.value !== '' && (
        <IconButton
          icon={CircleX}
          label={t('clear')}
          variant="plain"
          iconSize={20}
          iconColor="secondaryText"
          onPress={() => props.onChangeText('')}
        />
      )}
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  box: {
    flexDirection: 'row',
    alignItems: 'center',
    minHeight: 48,
    paddingLeft: 16,
    paddingRight: 4,
    borderRadius: radii.pill,
    backgroundColor: colors.surface,
  },
  input: {
    flex: 1,
    alignSelf: 'stretch',
    minWidth: 0,
    paddingHorizontal: 10,
    fontFamily: fonts.medium,
    fontSize: 16,
    color: colors.text,
  },
}));
