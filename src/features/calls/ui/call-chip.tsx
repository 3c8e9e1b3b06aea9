import Phone from 'lucide-react-native/icons/phone';
import Video from 'lucide-react-native/icons/video';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard, useWindowDimensions } from 'react-native';

import type { Conversation } from '@/features/conversations';
import { useIsOnline } from '@/shared/session';
import { Chip, IconButton, OptionSheet } from '@/shared/ui';

import { useConversationCall } from '../hooks/use-conversation-call';

/** Narrower screens have no space for three labelled chips in every language. */
const MIN_LABELLED_WIDTH = 375;

export function CallChip({ conversation }: { conversation: Conversation }) {
  const { t } = useTranslation('calls');
  const isOnline = useIsOnline();
  const { session, title, enterCall } = useConversationCall(conversation);
  const [isChoosing, setIsChoosing] = useState(false);
  const showsLabel = useWindowDimensions().width >= MIN_LABELLED_WIDTH;

  function handlePress() {
    Keyboard.dismiss();
    if (session) enterCall(session.target.video);
    else setIsChoosing(true);
  }

  const buttonProps = { icon: Phone, label: t('call'), disabled: !isOnline, onPress: handlePress };
  return (
    <>
      {showsLabel ? <Chip {...buttonProps} /> : <IconButton size={34} {...buttonProps} />}
      <OptionSheet
        visible={isChoosing}
        onClose={() => setIsChoosing(false)}
        title={t('callName', { name: title })}
        options={[
          { label: t('audioCall'), icon: Phone, onPress: () => enterCall(false) },
          { label: t('videoCall'), icon: Video, onPress: () => enterCall(true) },
        ]}
      />
    </>
  );
}
