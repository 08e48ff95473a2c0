import { useFocusEffect } from '@react-navigation/native';
import { type ReactElement, useCallback } from 'react';

import { useIsPro } from '../../hooks/useIsPro';
import { useRootNavigation } from '../../navigation/routes';
import { ProGate } from '../pro/ProGate';
import { PinIllustration } from './PinIllustration';

/** Returns to the map once Pro is unlocked. */
export function PinLockScreen(): ReactElement {
  const navigation = useRootNavigation();
  const isPro = useIsPro();
  useFocusEffect(
    useCallback(() => {
      if (isPro) {
        navigation.goBack();
      }
    }, [isPro, navigation]),
  );
  return (
    <ProGate
      title="Your own pins"
      headline="Mark the places that matter"
      message="Pin a favourite café or a plan for next time on your world map, with a note and its details."
      illustration={<PinIllustration />}>
      {null}
    </ProGate>
  );
}
