import { useFocusEffect, useIsFocused } from '@react-navigation/native';
import { StatusBar } from 'expo-status-bar';
import { useCallback, useEffect } from 'react';
import { Keyboard } from 'react-native';
import { useStore } from 'zustand';

import { type CallSession, useCallSession } from '@/features/calls';
import { useAppNavigation } from '@/shared/navigation';
import { ThemeProvider } from '@/shared/theme';
import { Screen } from '@/shared/ui';

import { EndedCall } from './ended-call';
import { OngoingCall } from './ongoing-call';

export function CallPage() {
  const navigation = useAppNavigation();
  const session = useCallSession();
  const isFocused = useIsFocused();

  useEffect(() => {
    if (!session) navigation.goBack();
  }, [session, navigation]);

  useFocusEffect(
    useCallback(() => {
      Keyboard.dismiss();
      session?.setMinimized(false);
      return () => session?.setMinimized(true);
    }, [session]),
  );

  return (
    <ThemeProvider scheme="dark">
      {isFocused && <StatusBar style="light" />}
      <Screen>{session && <CallContent session={session} />}</Screen>
    </ThemeProvider>
  );
}

function CallContent({ session }: { session: CallSession }) {
  const outcome = useStore(session.state, (state) => state.outcome);
  if (outcome) return <EndedCall session={session} outcome={outcome} />;
  return <OngoingCall session={session} />;
}
