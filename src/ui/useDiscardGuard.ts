import { useNavigation } from "expo-router";
import { usePreventRemove } from "expo-router/react-navigation";
import { useCallback, useRef } from "react";
import { useConfirmDiscard } from "./useConfirmDiscard";

export interface DiscardGuard {
  /** Lets the next navigation through without a question. Call it after saving or deleting. */
  allowLeave: () => void;
}

/** While `isDirty`, asks before the header button or Android Back removes the screen. */
export function useDiscardGuard(isDirty: boolean): DiscardGuard {
  const navigation = useNavigation();
  const confirmDiscard = useConfirmDiscard();
  const isLeaveAllowedRef = useRef(false);

  usePreventRemove(isDirty, ({ data }) => {
    if (isLeaveAllowedRef.current) {
      navigation.dispatch(data.action);
      return;
    }
    confirmDiscard((shouldDiscard) => {
      if (shouldDiscard) navigation.dispatch(data.action);
    });
  });

  const allowLeave = useCallback(() => {
    isLeaveAllowedRef.current = true;
  }, []);
  return { allowLeave };
}
