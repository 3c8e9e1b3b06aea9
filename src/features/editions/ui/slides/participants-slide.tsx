import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { useUserName } from '@/features/conversations';

import { PodiumColumn } from '../charts/podium-column';
import { useSlide, type SlideProps } from '../viewer/slide-context';
import { EmptySlide, FlexibleArea, SlideHeadline } from '../viewer/slide-parts';

/** The first rank stands between the second and the third. */
const RANKS_FROM_LEFT = [2, 1, 3];

export function ParticipantsSlide({ edition: { topParticipants } }: SlideProps) {
  const { t } = useTranslation('editions');
  const { isCompact } = useSlide();
  const [first] = topParticipants;
  const firstName = useUserName(first?.userId, 'first');
  const isSingle = topParticipants.length === 1;
  const avatarSize = (isCompact ? 64 : 88) * (isSingle ? 1.4 : 1);

  if (!first) {
    return (
      <EmptySlide
        emotion="energy"
        headline={t('participants.emptyTitle')}
        message={t('participants.emptyMessage')}
      />
    );
  }
  return (
    <>
      <SlideHeadline>
        {isSingle ? t('participants.singleTitle', { name: firstName }) : t('participants.title')}
      </SlideHeadline>
      <FlexibleArea minHeight={300}>
        {(size) => (
          <View style={[styles.podium, { width: size.width, height: size.height }]}>
            {RANKS_FROM_LEFT.map((rank) => {
              const participant = topParticipants[rank - 1];
              return (
                participant && (
                  <PodiumColumn
                    key={rank}
                    participant={participant}
                    rank={rank}
                    largestCount={first.count}
                    avatarSize={avatarSize}
                    height={size.height}
                  />
                )
              );
            })}
          </View>
        )}
      </FlexibleArea>
    </>
  );
}

const styles = StyleSheet.create({
  podium: { flexDirection: 'row', alignItems: 'flex-end', justifyContent: 'center', gap: 8 },
});
