import AudioLines from 'lucide-react-native/icons/audio-lines';
import Bot from 'lucide-react-native/icons/bot';
import Mic from 'lucide-react-native/icons/mic';
import Radio from 'lucide-react-native/icons/radio';
import Squirrel from 'lucide-react-native/icons/squirrel';
import Waves from 'lucide-react-native/icons/waves-horizontal';

import type { IconComponent } from '@/shared/ui';

import type { VoiceFilter } from '../lib/signal/voice-filters';

export const FILTER_ICONS: Record<VoiceFilter, IconComponent> = {
  none: Mic,
  robot: Bot,
  chipmunk: Squirrel,
  deep: Waves,
  echo: AudioLines,
  radio: Radio,
};
