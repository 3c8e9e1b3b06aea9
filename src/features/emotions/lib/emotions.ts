import { emotionColors, type Emotion } from '@/shared/theme';

export const EMOTIONS = Object.keys(emotionColors) as Emotion[];
