import { useIsFocused } from '@react-navigation/native';
import { useEffect, useEffectEvent } from 'react';
import { BackHandler, Platform } from 'react-native';

interface BackButtonOptions {
  isEnabled: boolean;
  onPress: () => void;
}

/** Lets Android's back button end a mode of the focused screen, instead of leaving the screen. */
export function useBackButton({ isEnabled, onPress }: BackButtonOptions): void {
  const isActive = useIsFocused() && isEnabled && Platform.OS === 'android';
  const handlePress = useEffectEvent(onPress);

  useEffect(() => {
    if (!isActive) {
      return;
    }
    const subscription = BackHandler.addEventListener('hardwareBackPress', () => {
      handlePress();
      return true;
    });
    return () => subscription.remove();
  }, [isActive]);
}
