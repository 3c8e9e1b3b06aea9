import { AccessibilityInfo } from 'react-native';

import type { ScreenReaderService } from '@/shared/services/screen-reader';

export function createScreenReader(): ScreenReaderService {
  return { focusView: (view) => AccessibilityInfo.sendAccessibilityEvent(view, 'focus') };
}
