import { useTranslation } from 'react-i18next';

import { EMOTIONS, useEmotionLabel } from '@/features/emotions';
import type { Emotion } from '@/shared/theme';
import { CheckRow, OrbFace, Sheet, useErrorToast } from '@/shared/ui';

import { useSetEmotion } from '../hooks/use-message-mutations';
import type { Message } from '../lib/message';

export function EmotionSheet({ message, onClose }: { message: Message; onClose: () => void }) {
  const { t } = useTranslation('messages');
  const getEmotionLabel = useEmotionLabel();
  const { mutateAsync: setEmotion } = useSetEmotion();
  const showError = useErrorToast();

  function selectEmotion(emotion: Emotion) {
    onClose();
    setEmotion({ message, emotion }).catch(showError);
  }

  return (
    <Sheet visible title={t('emotion.title')} subtitle={t('emotion.subtitle')} onClose={onClose}>
      {EMOTIONS.map((emotion) => (
        <CheckRow
          key={emotion}
          role="radio"
          title={emotion === 'neutral' ? t('emotion.none') : getEmotionLabel(emotion)}
          leading={<OrbFace emotion={emotion} size={32} />}
          checked={emotion === (message.emotion ?? 'neutral')}
          onPress={() => selectEmotion(emotion)}
        />
      ))}
    </Sheet>
  );
}
