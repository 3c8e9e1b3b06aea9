import { createContext, type PropsWithChildren, useContext, useEffect, useState } from 'react';
import { AccessibilityInfo } from 'react-native';
import { ReducedMotionConfig, ReduceMotion, useReducedMotion } from 'react-native-reanimated';

const ReducedMotionContext = createContext(false);

/** Follows the system's Reduce Motion setting, which Reanimated reads only at launch. */
export function ReducedMotionProvider({ children }: PropsWithChildren) {
  const wasReducedAtLaunch = useReducedMotion();
  const [isReduced, setIsReduced] = useState(wasReducedAtLaunch);

  useEffect(() => {
    const subscription = AccessibilityInfo.addEventListener('reduceMotionChanged', setIsReduced);
    return () => subscription.remove();
  }, []);

  return (
    <ReducedMotionContext value={isReduced}>
      {isReduced !== wasReducedAtLaunch && (
        <ReducedMotionConfig mode={isReduced ? ReduceMotion.Always : ReduceMotion.Never} />
      )}
      {children}
    </ReducedMotionContext>
  );
}

export function useIsMotionReduced(): boolean {
  return useContext(ReducedMotionContext);
}
