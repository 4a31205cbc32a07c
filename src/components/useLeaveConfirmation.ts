import { useNavigation } from 'expo-router';
import { usePreventRemove, type NavigationAction } from 'expo-router/react-navigation';
import { useRef, useState } from 'react';

export interface LeaveConfirmation {
  /** The user tried to leave; show a sheet that calls `leave` or `stay`. */
  isAsking: boolean;
  leave(): void;
  stay(): void;
  /** Lets the next navigation through without asking, for example after a save. */
  allowLeaving(): void;
}

/** Holds back the back button, the back gesture and `router.back()` while there are changes. */
export function useLeaveConfirmation(hasUnsavedChanges: boolean): LeaveConfirmation {
  const navigation = useNavigation();
  const isLeavingAllowed = useRef(false);
  const [blockedAction, setBlockedAction] = useState<NavigationAction | null>(null);

  usePreventRemove(hasUnsavedChanges, ({ data }) => {
    if (isLeavingAllowed.current) navigation.dispatch(data.action);
    else setBlockedAction(data.action);
  });

  return {
    isAsking: blockedAction !== null,
    leave() {
      setBlockedAction(null);
      if (blockedAction) navigation.dispatch(blockedAction);
    },
    stay: () => setBlockedAction(null),
    allowLeaving() {
      isLeavingAllowed.current = true;
    },
  };
}
