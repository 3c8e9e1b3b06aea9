import { useState, type ReactNode } from 'react';
import { StyleSheet, View, type LayoutRectangle, type ViewProps } from 'react-native';

import { radii, type Emotion } from '@/shared/theme';
import { Orb, Text } from '@/shared/ui';

import { Entrance } from './entrance';
import { useSlide } from './slide-context';

export function SlideHeadline({ children }: { children: string }) {
  const { isCompact } = useSlide();
  return (
    <Text
      role="heading"
      variant={isCompact ? 'title' : 'display'}
      numberOfLines={3}
      style={isCompact ? styles.compactHeadline : styles.headline}
    >
      {children}
    </Text>
  );
}

export function SlideCard({ style, ...props }: ViewProps) {
  const { palette } = useSlide();
  return <View style={[styles.card, { backgroundColor: palette.card }, style]} {...props} />;
}

export function SlideNote({ children }: { children: string }) {
  return (
    <Entrance order={2}>
      <SlideCard>
        <Text align="center">{children}</Text>
      </SlideCard>
    </Entrance>
  );
}

type FlexibleAreaProps = Omit<ViewProps, 'children'> & {
  minHeight: number;
  children: (size: Pick<LayoutRectangle, 'width' | 'height'>) => ReactNode;
};

/** Takes the slide's remaining height, and centres a drawing that is sized to fit it. */
export function FlexibleArea({ minHeight, children, ...props }: FlexibleAreaProps) {
  const [layout, setLayout] = useState<LayoutRectangle | null>(null);
  return (
    <View
      style={[styles.area, { minHeight }]}
      onLayout={({ nativeEvent }) => {
        // A screen that is covered by another reports an empty layout.
        if (nativeEvent.layout.width > 0) setLayout(nativeEvent.layout);
      }}
      {...props}
    >
      <View style={[StyleSheet.absoluteFill, styles.drawing]}>{layout && children(layout)}</View>
    </View>
  );
}

type EmptySlideProps = { headline: string; message: string; emotion: Emotion };

/** For a slide whose week has nothing to show. */
export function EmptySlide({ headline, message, emotion }: EmptySlideProps) {
  return (
    <>
      <SlideHeadline>{headline}</SlideHeadline>
      <FlexibleArea minHeight={140}>
        {({ width, height }) => (
          <Entrance effect="scale" order={0}>
            <Orb emotion={emotion} size={Math.min(width, height) * 0.56} />
          </Entrance>
        )}
      </FlexibleArea>
      <SlideNote>{message}</SlideNote>
    </>
  );
}

const styles = StyleSheet.create({
  // The padding keeps descenders inside the box that `numberOfLines` clips to.
  headline: { marginTop: 10, paddingBottom: 10 },
  compactHeadline: { lineHeight: 33, paddingBottom: 3 },
  card: { padding: 20, borderRadius: radii.sheet },
  area: { flexGrow: 1 },
  drawing: { alignItems: 'center', justifyContent: 'center' },
});
