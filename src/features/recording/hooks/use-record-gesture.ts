import { useMemo } from 'react';
import { Gesture } from 'react-native-gesture-handler';
import { type SharedValue, useSharedValue, withSpring } from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';

export const CANCEL_DISTANCE = 110;
const LOCK_DISTANCE = 72;

/** How a hold ended. `interrupt` means that the system took the touch away. */
export type HoldOutcome = 'release' | 'cancel' | 'lock' | 'interrupt';

/** The finger's travel to the left (`x`) or upwards (`y`), as a negative offset. */
export type DragOffset = { x: SharedValue<number>; y: SharedValue<number> };

type RecordGestureOptions = {
  drag: DragOffset;
  onHoldStart: () => void;
  onHoldEnd: (outcome: HoldOutcome) => void;
};

export function useRecordGesture({ drag, onHoldStart, onHoldEnd }: RecordGestureOptions) {
  const { x: dragX, y: dragY } = drag;
  /** Where the finger went down. Null once the hold has its outcome. */
  const origin = useSharedValue<{ x: number; y: number } | null>(null);

  return useMemo(() => {
    function endHold(outcome: HoldOutcome): void {
      'worklet';
      if (origin.get() === null) return;
      origin.set(null);
      dragX.set(withSpring(0));
      dragY.set(withSpring(0));
      scheduleOnRN(onHoldEnd, outcome);
    }

    // Unlike a pan, a long press of zero duration activates without any movement.
    return Gesture.LongPress()
      .withTestId('record')
      .minDuration(0)
      .maxDistance(10_000)
      .shouldCancelWhenOutside(false)
      .onStart(({ absoluteX, absoluteY }) => {
        origin.set({ x: absoluteX, y: absoluteY });
        scheduleOnRN(onHoldStart);
      })
      .onTouchesMove(({ allTouches: [touch] }) => {
        const start = origin.get();
        if (!touch || !start) return;
        const x = Math.min(0, touch.absoluteX - start.x);
        const y = Math.min(0, touch.absoluteY - start.y);
        dragX.set(x < y ? x : 0);
        dragY.set(x < y ? 0 : y);
        if (dragX.get() <= -CANCEL_DISTANCE) endHold('cancel');
        else if (dragY.get() <= -LOCK_DISTANCE) endHold('lock');
      })
      .onEnd((_event, isCompleted) => endHold(isCompleted ? 'release' : 'interrupt'));
  }, [origin, dragX, dragY, onHoldStart, onHoldEnd]);
}
