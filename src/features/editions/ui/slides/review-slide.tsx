import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { Orb } from '@/shared/ui';

import { useSharesText } from '../../hooks/use-edition-text';
import { getMood, getReviewHeadlineKey } from '../../lib/headlines';
import { getEmotionShares } from '../../lib/shares';
import { ShareRing } from '../charts/share-ring';
import { ShareRow } from '../charts/share-row';
import { Entrance } from '../viewer/entrance';
import type { SlideProps } from '../viewer/slide-context';
import { FlexibleArea, SlideCard, SlideHeadline, SlideNote } from '../viewer/slide-parts';

const MAX_RING_SIZE = 290;

export function ReviewSlide({ edition }: SlideProps) {
  const { t } = useTranslation('editions');
  const describeShares = useSharesText();
  const shares = getEmotionShares(edition.emotionShares);
  const largestShare = shares[0]?.share ?? 1;

  return (
    <>
      <SlideHeadline>{t(getReviewHeadlineKey(edition))}</SlideHeadline>
      <FlexibleArea
        accessible
        role="img"
        aria-label={t('review.chart', { emotions: describeShares(shares) })}
        minHeight={150}
      >
        {({ width, height }) => {
          const size = Math.min(MAX_RING_SIZE, width, height - 12);
          return (
            <>
              <ShareRing shares={shares} size={size} />
              <Entrance effect="scale" order={0} style={styles.orb}>
                <Orb emotion={getMood(edition)} size={size * 0.5} halo={false} />
              </Entrance>
            </>
          );
        }}
      </FlexibleArea>
      <SlideCard role="list" style={styles.rows}>
        {shares.map((share, index) => (
          <ShareRow key={share.emotion} {...share} largestShare={largestShare} order={index + 1} />
        ))}
      </SlideCard>
      {edition.ownMessageCount === 0 && <SlideNote>{t('review.listeningMessage')}</SlideNote>}
    </>
  );
}

const styles = StyleSheet.create({
  orb: { position: 'absolute' },
  rows: { paddingVertical: 14 },
});
