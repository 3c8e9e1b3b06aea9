import { fonts } from '@/shared/theme';

export const fontSources = {
  [fonts.medium]: require('@tamagui/font-inter/otf/Inter-Medium.otf'),
  [fonts.semiBold]: require('@tamagui/font-inter/otf/Inter-SemiBold.otf'),
  [fonts.bold]: require('@tamagui/font-inter/otf/Inter-Bold.otf'),
  [fonts.black]: require('@tamagui/font-inter/otf/Inter-Black.otf'),
};
