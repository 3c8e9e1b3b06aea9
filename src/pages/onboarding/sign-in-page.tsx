import Info from 'lucide-react-native/icons/info';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { GreetingOrb, SignInSheet } from '@/features/auth';
import { useSessionState } from '@/shared/session';
import { spacing } from '@/shared/theme';
import { Button, Notice, Screen, Wordmark } from '@/shared/ui';

const MAX_SCENE_WIDTH = 380;

export function SignInPage() {
  const { t } = useTranslation('auth');
  const session = useSessionState();
  const { width } = useWindowDimensions();
  const [isSheetVisible, setIsSheetVisible] = useState(false);
  const sceneWidth = Math.min(width - 2 * spacing.screen, MAX_SCENE_WIDTH);
  return (
    <Screen background="conversationBackground">
      <View style={styles.hero}>
        <GreetingOrb width={sceneWidth} />
        <Wordmark size={sceneWidth * 0.18} />
      </View>
      <View style={styles.footer}>
        {session.status === 'signedOut' && session.isExpired && (
          <Notice icon={Info} message={t('sessionExpired')} />
        )}
        <Button label={t('signIn')} onPress={() => setIsSheetVisible(true)} />
      </View>
      <SignInSheet visible={isSheetVisible} onClose={() => setIsSheetVisible(false)} />
    </Screen>
  );
}

const styles = StyleSheet.create({
  hero: { flex: 1, alignItems: 'center', justifyContent: 'center' },
  footer: { gap: spacing.row, paddingHorizontal: spacing.screen, paddingBottom: 12 },
});
