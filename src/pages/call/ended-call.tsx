import { useFocusEffect } from '@react-navigation/native';
import { useCallback } from 'react';
import { useTranslation } from 'react-i18next';
import { Linking, StyleSheet, View } from 'react-native';

import {
  type CallOutcome,
  type CallSession,
  MAX_PARTICIPANT_COUNT,
  useCalls,
} from '@/features/calls';
import { useAnnouncement } from '@/shared/lib/use-announcement';
import { useErrorMessage } from '@/shared/lib/use-error-message';
import { useAppNavigation } from '@/shared/navigation';
import { useIsOnline } from '@/shared/session';
import { spacing } from '@/shared/theme';
import { Button, Text } from '@/shared/ui';

import { CallPortrait } from './call-portrait';

/** These outcomes need no decision, so the screen closes by itself. */
const CLOSE_DELAYS_MS: Partial<Record<CallOutcome, number>> = {
  hungUp: 600,
  completed: 2000,
  missed: 2000,
  handledElsewhere: 2000,
};

export function EndedCall({ session, outcome }: { session: CallSession; outcome: CallOutcome }) {
  const { t } = useTranslation(['calls', 'common']);
  const navigation = useAppNavigation();
  const controller = useCalls();
  const isOnline = useIsOnline();
  const getErrorMessage = useErrorMessage();
  const closeDelayMs = CLOSE_DELAYS_MS[outcome];
  const { conversationId, title, video } = session.target;
  useAnnouncement(t(`outcome.${outcome}`));

  useFocusEffect(
    useCallback(() => {
      if (closeDelayMs === undefined) return;
      const timer = setTimeout(() => navigation.goBack(), closeDelayMs);
      return () => clearTimeout(timer);
    }, [closeDelayMs, navigation]),
  );

  function getAdvice(): string | null {
    switch (outcome) {
      case 'refused':
        return getErrorMessage(session.state.getState().error);
      case 'unanswered':
      case 'busy':
      case 'full':
      case 'connectionLost':
      case 'microphoneRefused':
      case 'microphoneUnavailable':
        return t(`advice.${outcome}`, { limit: MAX_PARTICIPANT_COUNT });
      default:
        return null;
    }
  }

  return (
    <>
      <CallPortrait session={session}>
        <Text role="alert" variant="button" align="center">
          {t(`outcome.${outcome}`)}
        </Text>
        <Text variant="secondary" color="secondaryText" align="center">
          {getAdvice()}
        </Text>
      </CallPortrait>
      {closeDelayMs === undefined && (
        <View style={styles.actions}>
          {outcome === 'microphoneRefused' ? (
            <Button label={t('common:openSettings')} onPress={() => void Linking.openSettings()} />
          ) : (
            <Button
              label={outcome === 'full' ? t('common:retry') : t('callAgain')}
              disabled={!isOnline}
              onPress={() => controller.placeCall({ conversationId, title, video })}
            />
          )}
          <Button
            variant="secondary"
            label={t('common:close')}
            onPress={() => navigation.goBack()}
          />
        </View>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  actions: { gap: spacing.row, padding: spacing.screen },
});
