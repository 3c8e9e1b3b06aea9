import { BottomSheetModalProvider } from '@gorhom/bottom-sheet';
import { createContext, type PropsWithChildren, useEffect, useId, useMemo, useState } from 'react';
import { StyleSheet, View, type ViewProps } from 'react-native';

import { useRequiredContext } from '@/shared/lib/required-context';

type SheetStack = {
  /** The open sheets, lowest first. */
  sheetIds: string[];
  setSheetIds: (update: (sheetIds: string[]) => string[]) => void;
};

const SheetStackContext = createContext<SheetStack | null>(null);

/** Hosts the sheets above `children`, and tracks which are open. */
export function SheetProvider({ children }: PropsWithChildren) {
  const [sheetIds, setSheetIds] = useState<string[]>([]);
  const stack = useMemo(() => ({ sheetIds, setSheetIds }), [sheetIds]);
  return (
    <SheetStackContext value={stack}>
      <BottomSheetModalProvider>{children}</BottomSheetModalProvider>
    </SheetStackContext>
  );
}

/** Adds a sheet to the stack while mounted. Returns whether a later sheet covers it. */
export function useSheetStackEntry(): boolean {
  const { sheetIds, setSheetIds } = useRequiredContext(SheetStackContext, 'SheetProvider');
  const sheetId = useId();
  useEffect(() => {
    setSheetIds((ids) => [...ids, sheetId]);
    return () => setSheetIds((ids) => ids.filter((id) => id !== sheetId));
  }, [sheetId, setSheetIds]);
  return sheetIds.slice(0, -1).includes(sheetId);
}

/** Android has no modal views, so whatever a sheet covers must hide itself from TalkBack. */
export function getCoveredProps(isCovered: boolean): ViewProps {
  return {
    // A flattened view would be created when it is hidden, which moves all its native children.
    collapsable: false,
    importantForAccessibility: isCovered ? 'no-hide-descendants' : 'auto',
  };
}

/** Wraps the pages that sheets open over. */
export function SheetUnderlay({ children }: PropsWithChildren) {
  const { sheetIds } = useRequiredContext(SheetStackContext, 'SheetProvider');
  return (
    <View style={styles.underlay} {...getCoveredProps(sheetIds.length > 0)}>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  underlay: { flex: 1 },
});
