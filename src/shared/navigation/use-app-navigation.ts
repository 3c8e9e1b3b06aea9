import { useNavigation } from '@react-navigation/native';
import type { NativeStackNavigationProp } from '@react-navigation/native-stack';

import type { StackParamList } from './routes';

export type AppNavigation = NativeStackNavigationProp<StackParamList>;

/**
 * Returns the typed stack navigation. Sheet content and providers render outside every screen,
 * where only `navigate`, `goBack` and `dispatch` exist.
 */
export function useAppNavigation(): AppNavigation {
  return useNavigation<AppNavigation>();
}
