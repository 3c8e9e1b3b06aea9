import { useTranslation } from 'react-i18next';

import { Text } from './text';

export function Wordmark({ size = 30 }: { size?: number }) {
  const { t } = useTranslation();
  return (
    <Text
      role="heading"
      variant="title"
      allowFontScaling={false}
      style={{ fontSize: size, lineHeight: size * 1.2, letterSpacing: size * -0.045 }}
    >
      {t('appName')}
    </Text>
  );
}
