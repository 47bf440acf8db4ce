import {
  CommonActions,
  useNavigation,
  usePreventRemove,
} from '@react-navigation/native';
import { useRef } from 'react';
import { useOverlay } from '../../hooks/useOverlay';
import ConfirmDialog from '../overlays/ConfirmDialog';

/**
 * While `isDirty`, asks for confirmation before any back navigation, including the iOS swipe.
 * Returns `leaveScreen(action)`, which navigates without asking.
 */
export function useDiscardGuard(isDirty) {
  const navigation = useNavigation();
  const { openOverlay } = useOverlay();
  const isLeavingRef = useRef(false);

  usePreventRemove(isDirty, ({ data }) => {
    const continueNavigation = () => navigation.dispatch(data.action);
    if (isLeavingRef.current) {
      continueNavigation();
      return;
    }
    openOverlay(
      <ConfirmDialog
        icon="pencil-off-outline"
        title="Discard changes?"
        message="What you entered here has not been saved."
        cancelLabel="Keep editing"
        confirmLabel="Discard"
        onConfirm={continueNavigation}
      />,
    );
  });

  return function leaveScreen(action = CommonActions.goBack()) {
    // The user may have left while the save was pending.
    if (navigation.isFocused()) {
      isLeavingRef.current = true;
      navigation.dispatch(action);
    }
  };
}
