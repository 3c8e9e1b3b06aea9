import ArrowUp from 'lucide-react-native/icons/arrow-up';
import Trash from 'lucide-react-native/icons/trash-2';
import { type ReactNode, useEffect, useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, type TextInput, View } from 'react-native';
import { useSharedValue } from 'react-native-reanimated';

import {
  CancelHint,
  DraftBar,
  RecordButton,
  RecorderNotice,
  RecordingBar,
  type ReplyParent,
  useRecorderPhase,
  useVoiceDraft,
} from '@/features/recording';
import { sizes, spacing } from '@/shared/theme';
import { IconButton } from '@/shared/ui';

import { useComposerSettings } from '../hooks/use-composer-settings';
import { useTextDraft } from '../hooks/use-text-draft';
import { useVoiceActions } from '../hooks/use-voice-actions';
import { ComposerChips } from './composer-chips';
import { LanguageControl } from './language-control';
import { MessageField } from './message-field';

type ComposerProps = {
  conversationId: string;
  /** The message being replied to. */
  parent?: ReplyParent | null;
  replyBar?: ReactNode;
  callChip?: ReactNode;
  onSent?: () => void;
};

export function Composer(props: ComposerProps) {
  // Drafts and settings are read from storage on mount.
  return <ConversationComposer key={props.conversationId} {...props} />;
}

function ConversationComposer(props: ComposerProps) {
  const { conversationId, replyBar, callChip, onSent } = props;
  const { t } = useTranslation('composer');
  // A caller may pass a whole message, and only these two fields are stored with a draft.
  const parent = props.parent ? { id: props.parent.id, sequence: props.parent.sequence } : null;
  const settings = useComposerSettings(conversationId);
  const { filter, language, isSpeakOn } = settings;
  const textDraft = useTextDraft({ conversationId, parent, isSpeakOn, onSent });
  const voice = useVoiceActions({ conversationId, parent, filter, language, onSent });
  const voiceDraft = useVoiceDraft(conversationId);
  const phase = useRecorderPhase(conversationId);
  const drag = { x: useSharedValue(0), y: useSharedValue(0) };
  const inputRef = useRef<TextInput>(null);

  const isHolding = phase === 'holding';
  const isLocked = phase === 'locked';
  const hasRecording = isLocked || voiceDraft !== null;

  const parentId = parent?.id;
  useEffect(() => {
    if (parentId) inputRef.current?.focus();
  }, [parentId]);

  const languageTag = (
    <LanguageControl variant="tag" language={language} onSelect={settings.setLanguage} />
  );

  return (
    <View style={styles.composer}>
      <RecorderNotice conversationId={conversationId} />
      {replyBar}
      {isHolding ? (
        <CancelHint dragX={drag.x} />
      ) : (
        <ComposerChips
          conversationId={conversationId}
          mode={isLocked ? 'locked' : voiceDraft ? 'draft' : 'text'}
          settings={settings}
          callChip={callChip}
          onStopRecording={voice.stopRecording}
        />
      )}
      <View style={styles.row}>
        {hasRecording && (
          <IconButton
            icon={Trash}
            label={t('deleteRecording')}
            iconColor="danger"
            style={styles.deleteButton}
            onPress={voice.deleteRecording}
          />
        )}
        {isLocked && <RecordingBar />}
        {voiceDraft && <DraftBar draft={voiceDraft} filter={filter} />}
        {!hasRecording && (
          <View style={styles.fieldArea}>
            <MessageField
              ref={inputRef}
              text={textDraft.text}
              placeholder={t(isSpeakOn ? 'speakPlaceholder' : 'message')}
              remainingCount={textDraft.remainingCount}
              trailing={!textDraft.hasText && !isHolding && languageTag}
              onChangeText={textDraft.changeText}
            />
            {/* Covers the field: unmounting it would close the keyboard under the finger. */}
            {isHolding && (
              <View style={StyleSheet.absoluteFill}>
                <RecordingBar trailing={languageTag} />
              </View>
            )}
          </View>
        )}
        {hasRecording || (textDraft.hasText && !isHolding) ? (
          <IconButton
            icon={ArrowUp}
            label={t('send')}
            variant="primary"
            size={sizes.composer}
            disabled={!hasRecording && textDraft.isTooLong}
            onPress={hasRecording ? voice.sendRecording : textDraft.sendText}
          />
        ) : (
          <RecordButton
            isRecording={isHolding}
            drag={drag}
            onHoldStart={() => voice.startRecording('holding')}
            onHoldEnd={voice.endHold}
            onActivate={() => voice.startRecording('locked')}
          />
        )}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  composer: { gap: spacing.row, paddingHorizontal: spacing.screen, paddingVertical: spacing.row },
  row: { flexDirection: 'row', alignItems: 'flex-end', gap: spacing.row },
  fieldArea: { flex: 1, flexDirection: 'row' },
  deleteButton: { alignSelf: 'center' },
});
