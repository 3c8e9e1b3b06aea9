import { StyleSheet, View } from 'react-native';
import Animated, { FadeInUp, FadeOut } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useStore } from 'zustand';

import { spacing } from '@/shared/theme';

import { useBannerController } from '../hooks/use-banner-controller';
import { useOpenTopic } from '../hooks/use-open-topic';
import { usePush } from '../hooks/use-push';
import { getTopicId } from '../lib/topic';
import { TopicBanner } from './topic-banner';

/** Shows banners and handles push. Mount it after the navigator, which a launch tap needs. */
export function Notifications() {
  const insets = useSafeAreaInsets();
  const controller = useBannerController();
  const openTopic = useOpenTopic();
  const topic = useStore(controller.current);
  usePush({ onReceive: (pushTopic) => void controller.offer(pushTopic), onTap: openTopic });

  return (
    <View style={[styles.overlay, { top: insets.top + spacing.row / 2 }]}>
      {topic && (
        <Animated.View entering={FadeInUp.duration(220)} exiting={FadeOut.duration(150)}>
          <TopicBanner
            key={getTopicId(topic)}
            topic={topic}
            onOpen={() => {
              controller.dismiss();
              openTopic(topic);
            }}
            onDismiss={controller.dismiss}
            onTextChange={controller.restartTimeout}
          />
        </Animated.View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  overlay: {
    position: 'absolute',
    left: spacing.row,
    right: spacing.row,
    pointerEvents: 'box-none',
  },
});
