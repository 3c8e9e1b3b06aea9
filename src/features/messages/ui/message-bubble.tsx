import Languages from 'lucide-react-native/icons/languages';
import Pencil from 'lucide-react-native/icons/pencil';
import Speech from 'lucide-react-native/icons/speech';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { type AccessibilityProps, StyleSheet, View } from 'react-native';

import { EmotionTag } from '@/features/emotions';
import { type GetNextTrack, VoicePlayer } from '@/features/playback';
import { Tag } from '@/shared/ui';

import type { MessageReader } from '../hooks/use-message-reader';
import type { Message } from '../lib/message';
import { getMessageTrack } from '../lib/message-track';
import { BubbleDetails } from './bubble-details';
import { BubbleFrame, type BubbleShape } from './bubble-frame';
import { MessageText } from './message-text';
import { TranscriptStatus } from './transcript-status';

const VOICE_BUBBLE_WIDTH = 292;

type MessageBubbleProps = {
  message: Message;
  senderName: string;
  shape: BubbleShape;
  reader: MessageReader;
  /** The audio file of a message that is still in the outbox. */
  fileName?: string | null;
  quote?: ReactNode;
  filterTag?: ReactNode;
  deliveryMark?: ReactNode;
  /** The menu's actions. They go on the text, since an accessible bubble would hide its controls. */
  accessibilityProps?: AccessibilityProps;
  getNextTrack?: GetNextTrack;
  onEmotionPress?: () => void;
};

export function MessageBubble(props: MessageBubbleProps) {
  const { message, senderName, shape, reader, fileName, accessibilityProps } = props;
  const { t } = useTranslation('messages');
  const { text, language, hasTranslation, showsOriginal } = reader;
  const { emotion, synthesized, transcriptCorrected } = message;
  const isVoice = message.kind === 'voice';
  const track = getMessageTrack(message, { title: senderName, text, language, fileName });
  const hasEmotion = emotion !== null && emotion !== 'neutral';
  const hasTags =
    hasEmotion || hasTranslation || synthesized || transcriptCorrected || Boolean(props.filterTag);
  const details = (
    <BubbleDetails
      createdAt={message.createdAt}
      reader={reader}
      deliveryMark={props.deliveryMark}
      // A recording in the outbox has no text that could carry the actions.
      accessibilityProps={fileName ? accessibilityProps : undefined}
    />
  );

  return (
    <BubbleFrame shape={shape} style={track && styles.voice}>
      {props.quote}
      {track && (
        <VoicePlayer track={track} showsUnheard={!shape.isOwn} getNextTrack={props.getNextTrack} />
      )}
      <View style={styles.line}>
        {text !== '' && (
          <MessageText
            text={text}
            isCollapsible={isVoice}
            accessibilityProps={{
              ...accessibilityProps,
              'aria-label': t('bubble.label', { name: senderName, text }),
            }}
          />
        )}
        {text === '' && !fileName && (
          <TranscriptStatus message={message} accessibilityProps={accessibilityProps} />
        )}
        {!hasTags && details}
      </View>
      {hasTags && (
        <View style={[styles.line, styles.tags]}>
          <EmotionTag emotion={emotion} onPress={props.onEmotionPress} />
          {props.filterTag}
          {synthesized && <Tag icon={Speech} label={t('bubble.synthesized')} />}
          {transcriptCorrected && <Tag icon={Pencil} label={t('bubble.corrected')} />}
          {hasTranslation && (
            <Tag
              icon={Languages}
              label={t(showsOriginal ? 'bubble.original' : 'bubble.translated')}
              onPress={reader.toggleOriginal}
            />
          )}
          {details}
        </View>
      )}
    </BubbleFrame>
  );
}

const styles = StyleSheet.create({
  voice: { width: VOICE_BUBBLE_WIDTH },
  // The details share the line when they fit, and wrap below it otherwise.
  line: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'flex-end', columnGap: 6 },
  tags: { alignItems: 'center', rowGap: 4 },
});
