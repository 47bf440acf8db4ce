import { useCallback, useRef, useState } from 'react';
import { Keyboard } from 'react-native';
import { useOverlay } from './useOverlay';

/** Returns the `controller` prop of a Sheet. `closeSheet` resolves after the closing animation. */
export function useSheetController() {
  const { closeOverlay } = useOverlay();
  const sheetRef = useRef(null);
  const resolveCloseRef = useRef(null);
  const [isClosing, setIsClosing] = useState(false);

  const closeSheet = useCallback(
    () =>
      new Promise(resolve => {
        resolveCloseRef.current = resolve;
        setIsClosing(true);
        // Unlike close, forceClose is not interrupted when the keyboard hides.
        sheetRef.current?.forceClose();
        Keyboard.dismiss();
      }),
    [],
  );

  function handleClosed() {
    closeOverlay();
    resolveCloseRef.current?.();
  }

  return { sheetRef, isClosing, closeSheet, handleClosed };
}
