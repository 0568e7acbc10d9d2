import { useNavigation } from 'expo-router';
import { usePreventRemove, type NavigationAction } from 'expo-router/react-navigation';
import { useState } from 'react';

interface LeaveConfirmation {
  isConfirming: boolean;
  confirm(): void;
  cancel(): void;
}

/** Holds back every way of leaving the screen while `isEnabled`, until the user confirms. */
export function useLeaveConfirmation(isEnabled: boolean): LeaveConfirmation {
  const navigation = useNavigation();
  const [blockedAction, setBlockedAction] = useState<NavigationAction | null>(null);

  usePreventRemove(isEnabled, ({ data: { action } }) => {
    // A finished extraction replaces this screen with the Editor, and its pages are saved by then.
    if (action.type === 'REPLACE') navigation.dispatch(action);
    else setBlockedAction(action);
  });

  return {
    isConfirming: blockedAction !== null,
    confirm() {
      setBlockedAction(null);
      if (blockedAction) navigation.dispatch(blockedAction);
    },
    cancel: () => setBlockedAction(null),
  };
}
