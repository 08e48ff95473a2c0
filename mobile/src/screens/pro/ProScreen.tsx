import { useFocusEffect } from '@react-navigation/native';
import { type ReactElement, useCallback, useState } from 'react';

import { Button } from '../../components/Button';
import { Screen } from '../../components/Screen';
import { ScreenHeader } from '../../components/ScreenHeader';
import { SectionLabel } from '../../components/SectionLabel';
import { useIsPro } from '../../hooks/useIsPro';
import type { StackScreenProps } from '../../navigation/routes';
import { ProFeatureList } from './ProFeatureList';
import { ProStatusCard } from './ProStatusCard';
import { RedeemDialog } from './RedeemDialog';
import { UnconfirmedProBanner } from './UnconfirmedProBanner';

export function ProScreen({ navigation }: StackScreenProps<'Pro'>): ReactElement {
  const isPro = useIsPro();
  const [wasOpenedWithPro] = useState(isPro);
  const [isRedeeming, setIsRedeeming] = useState(false);
  const hasUnlockedPro = isPro && !wasOpenedWithPro;

  // Unlocking, by a code or by signing in to a Pro account, returns to what the user wanted to do.
  useFocusEffect(
    useCallback(() => {
      if (hasUnlockedPro) {
        navigation.goBack();
      }
    }, [hasUnlockedPro, navigation]),
  );

  const footer = (
    <Button
      label={isPro ? 'Extend with a code' : 'Enter code'}
      variant={isPro ? 'secondary' : 'primary'}
      onPress={() => setIsRedeeming(true)}
    />
  );
  return (
    <Screen header={<ScreenHeader title="Pro" />} footer={footer}>
      <UnconfirmedProBanner />
      <ProStatusCard />
      <SectionLabel>What Pro adds</SectionLabel>
      <ProFeatureList />
      {/* On iOS, a dialog that opens while its screen is leaving can block every touch. */}
      {isRedeeming && !hasUnlockedPro && <RedeemDialog onClose={() => setIsRedeeming(false)} />}
    </Screen>
  );
}
