import { useEffect, useEffectEvent } from 'react';
import { BackHandler } from 'react-native';

/** While enabled, Android's back button calls `onBack` instead of navigating. */
export function useBackHandler(onBack, isEnabled = true) {
  const handleBack = useEffectEvent(onBack);

  useEffect(() => {
    if (!isEnabled) {
      return undefined;
    }
    const subscription = BackHandler.addEventListener(
      'hardwareBackPress',
      () => {
        handleBack();
        return true;
      },
    );
    return () => subscription.remove();
  }, [isEnabled]);
}
