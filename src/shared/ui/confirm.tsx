import { useNavigation } from '@react-navigation/native';
import {
  createContext,
  useCallback,
  useEffect,
  useEffectEvent,
  useState,
  type ReactNode,
} from 'react';

import { useRequiredContext } from '@/shared/lib/required-context';

import { ConfirmDialog, type ConfirmDialogProps } from './confirm-dialog';

type ConfirmOptions = Pick<
  ConfirmDialogProps,
  'title' | 'message' | 'confirmLabel' | 'cancelLabel' | 'destructive'
>;

type Confirm = (options: ConfirmOptions) => Promise<boolean>;
type ConfirmRequest = { options: ConfirmOptions; resolve: (isConfirmed: boolean) => void };

const ConfirmContext = createContext<Confirm | null>(null);

export function ConfirmProvider({ children }: { children: ReactNode }) {
  const navigation = useNavigation();
  // The request outlives `isVisible`, so that the dialog keeps its text while it fades out.
  const [request, setRequest] = useState<ConfirmRequest | null>(null);
  const [isVisible, setIsVisible] = useState(false);

  const confirm = useCallback<Confirm>(
    (options) =>
      new Promise((resolve) => {
        setRequest({ options, resolve });
        setIsVisible(true);
      }),
    [],
  );

  function resolveRequest(isConfirmed: boolean) {
    setIsVisible(false);
    request?.resolve(isConfirmed);
  }

  // This dialog belongs to no screen, so a navigation, such as to an incoming call, cancels it.
  const cancelRequest = useEffectEvent(() => resolveRequest(false));
  useEffect(() => {
    if (isVisible) return navigation.addListener('state', () => cancelRequest());
  }, [isVisible, navigation]);

  return (
    <ConfirmContext value={confirm}>
      {children}
      {request && (
        <ConfirmDialog
          {...request.options}
          visible={isVisible}
          onConfirm={() => resolveRequest(true)}
          onCancel={() => resolveRequest(false)}
        />
      )}
    </ConfirmContext>
  );
}

/** Returns a function that shows a dialog and resolves to whether the user confirmed. */
export function useConfirm(): Confirm {
  return useRequiredContext(ConfirmContext, 'ConfirmProvider');
}
