import { useBottomSheetModal } from '@gorhom/bottom-sheet';
import { CommonActions } from '@react-navigation/native';

import { useAppNavigation } from '@/shared/navigation';

import { getDestination } from '../lib/destination';
import type { Topic } from '../lib/topic';

export function useOpenTopic(): (topic: Topic) => void {
  const navigation = useAppNavigation();
  const sheets = useBottomSheetModal();
  return (topic) => {
    // A sheet renders above every screen, and would cover the one that opens.
    sheets.dismissAll();
    const { name, params } = getDestination(topic);
    navigation.dispatch(CommonActions.navigate(name, params));
  };
}
