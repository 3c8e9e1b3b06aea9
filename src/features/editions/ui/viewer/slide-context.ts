import { createContext } from 'react';
import type { SharedValue } from 'react-native-reanimated';

import type { Message } from '@/features/messages';
import { useRequiredContext } from '@/shared/lib/required-context';

import type { Edition } from '../../lib/edition';
import type { Palette } from '../../lib/palette';

export type SlideProps = {
  edition: Edition;
  onOpenMessage: (message: Message) => void;
  onClose: () => void;
};

type SlideState = {
  /** Runs from 0 to 1 when the slide appears. It is always 1 under Reduce Motion. */
  reveal: SharedValue<number>;
  palette: Palette;
  /** Whether the screen is short, so that the slide uses smaller type. */
  isCompact: boolean;
};

export const SlideContext = createContext<SlideState | null>(null);

export function useSlide(): SlideState {
  return useRequiredContext(SlideContext, 'SlideFrame');
}
