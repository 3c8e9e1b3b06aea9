import { pastels, themes } from '@/shared/theme';

import { HighlightsSlide } from '../slides/highlights-slide';
import { MomentsSlide } from '../slides/moments-slide';
import { ParticipantsSlide } from '../slides/participants-slide';
import { ReviewSlide } from '../slides/review-slide';
import { TimelineSlide } from '../slides/timeline-slide';
import { TotalsSlide } from '../slides/totals-slide';

export const SLIDES = [
  { name: 'totals', pastel: pastels.butter, Content: TotalsSlide } as const,
  { name: 'moments', pastel: pastels.sky, Content: MomentsSlide } as const,
  { name: 'participants', pastel: pastels.peach, Content: ParticipantsSlide } as const,
  { name: 'timeline', pastel: pastels.mint, Content: TimelineSlide } as const,
  { name: 'review', pastel: pastels.lilac, Content: ReviewSlide } as const,
  {
    name: 'highlights',
    pastel: themes.light.colors.conversationBackground,
    Content: HighlightsSlide,
  } as const,
];
