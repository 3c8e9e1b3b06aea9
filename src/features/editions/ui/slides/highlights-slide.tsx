import Languages from 'lucide-react-native/icons/languages';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { useUserName } from '@/features/conversations';
import { getDisplayText, useViewer } from '@/features/messages';
import { UserAvatar } from '@/features/profile';
import type { Schemas } from '@/shared/api';
import { getDirectionStyle } from '@/shared/lib/text-direction';
import { pastels, radii, useTheme } from '@/shared/theme';
import { Button, PressableScale, Tag, Text } from '@/shared/ui';

import { getDistinctAvatarTint, getPalette } from '../../lib/palette';
import { Entrance } from '../viewer/entrance';
import { useSlide, type SlideProps } from '../viewer/slide-context';
import { EmptySlide, SlideHeadline } from '../viewer/slide-parts';

const CARD_PASTELS = [pastels.rose, pastels.butter, pastels.sky];
const MAX_QUOTE_LINES = 5;

export function HighlightsSlide({ edition: { highlights }, onOpenMessage, onClose }: SlideProps) {
  const { t } = useTranslation(['editions', 'common']);
  return (
    <>
      {highlights.length === 0 ? (
        <EmptySlide
          emotion="joy"
          headline={t('highlights.emptyTitle')}
          message={t('highlights.emptyMessage')}
        />
      ) : (
        <>
          <SlideHeadline>{t('highlights.title')}</SlideHeadline>
          <View style={styles.cards}>
            {highlights.map((highlight, index) => (
              <Entrance key={highlight.message.id} order={index * 2}>
                <HighlightCard highlight={highlight} index={index} onOpenMessage={onOpenMessage} />
              </Entrance>
            ))}
          </View>
        </>
      )}
      <Button label={t('common:done')} onPress={onClose} />
    </>
  );
}

type HighlightCardProps = Pick<SlideProps, 'onOpenMessage'> & {
  highlight: Schemas['Highlight'];
  index: number;
};

function HighlightCard({ highlight, index, onOpenMessage }: HighlightCardProps) {
  const { message, groupName } = highlight;
  const { t } = useTranslation('editions');
  const theme = useTheme();
  const { isCompact } = useSlide();
  const senderName = useUserName(message.senderId, 'first');
  const { text, isTranslated } = getDisplayText(message, useViewer());
  const palette = getPalette(CARD_PASTELS[index] ?? pastels.mint, theme);
  const backgroundColor = theme.scheme === 'light' ? palette.background : palette.card;
  const avatarTint = getDistinctAvatarTint(message.senderId, palette);

  return (
    <View style={index % 2 === 0 ? styles.tiltedLeft : styles.tiltedRight}>
      <PressableScale
        testID="highlight"
        accessibilityHint={t('openHint')}
        pressedScale={0.98}
        style={[styles.card, isCompact && styles.compactCard, { backgroundColor }]}
        onPress={() => onOpenMessage(message)}
      >
        <Text
          variant={isCompact ? 'body' : 'heading'}
          weight="bold"
          numberOfLines={MAX_QUOTE_LINES}
          style={getDirectionStyle(text)}
        >
          {t('highlights.quote', { text })}
        </Text>
        <View style={styles.source}>
          <UserAvatar
            userId={message.senderId}
            size={30}
            style={[styles.avatar, { borderColor: theme.colors.ink, backgroundColor: avatarTint }]}
          />
          <Text variant="secondary" weight="bold" numberOfLines={1} style={styles.name}>
            {senderName}
          </Text>
          <Text
            variant="secondary"
            color="secondaryText"
            numberOfLines={1}
            style={styles.groupName}
          >
            {groupName ?? t('highlights.direct')}
          </Text>
          {isTranslated && <Tag icon={Languages} label={t('highlights.translated')} />}
        </View>
      </PressableScale>
    </View>
  );
}

const styles = StyleSheet.create({
  cards: { flexGrow: 1, justifyContent: 'center', gap: 12, paddingBottom: 6 },
  tiltedLeft: { transform: [{ rotate: '-1.5deg' }] },
  tiltedRight: { transform: [{ rotate: '1.5deg' }] },
  card: { gap: 12, padding: 20, borderRadius: radii.sheet },
  compactCard: { gap: 4, paddingVertical: 10, borderRadius: radii.bubble },
  source: { flexDirection: 'row', alignItems: 'center', gap: 8 },
  avatar: { borderWidth: 1.5 },
  name: { flexShrink: 1, maxWidth: '50%' },
  groupName: { flex: 1 },
});
