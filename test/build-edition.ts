import type { Schemas } from '@/shared/api';

import { OWN_ID } from './builders';

type Edition = Schemas['EditionResponse'];

export function buildEdition(fields: Partial<Edition> = {}): Edition {
  return {
    id: 'edition-1',
    userId: OWN_ID,
    weekStart: '2027-01-04',
    messageCount: 10,
    ownMessageCount: 4,
    voiceCount: 0,
    voiceSeconds: 0,
    topMoments: [],
    topParticipants: [],
    emotionTimeline: [{ day: '2027-01-04', emotion: 'neutral', share: 1 }],
    emotionShares: { neutral: 1 },
    highlights: [],
    isNew: true,
    createdAt: '2027-01-11T06:00:00Z',
    ...fields,
  };
}
