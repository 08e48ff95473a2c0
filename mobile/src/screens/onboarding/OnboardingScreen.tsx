import ShieldCheck from 'lucide-react-native/icons/shield-check';
import UserRoundX from 'lucide-react-native/icons/user-round-x';
import { type ReactElement, useEffect, useEffectEvent } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '../../components/AppText';
import { Button } from '../../components/Button';
import { IconTile } from '../../components/IconTile';
import { PhotoAccessState } from '../../components/PhotoAccessState';
import { Screen } from '../../components/Screen';
import { Title } from '../../components/Title';
import { useIsCompactWidth } from '../../hooks/useIsCompactWidth';
import { useUpdateSettings } from '../../hooks/useSettings';
import type { StackScreenProps } from '../../navigation/routes';
import { isScanBlocked } from '../../platform/photoLibrary';
import {
  useGetPhotoPermissionQuery,
  useRequestPhotoPermissionMutation,
} from '../../store/photoLibraryApi';
import { spacing } from '../../theme';
import { OnboardingIllustration } from './OnboardingIllustration';

const PRIVACY_POINTS = [
  { icon: ShieldCheck, text: 'Photos stay on this phone' },
  { icon: UserRoundX, text: 'No account, no tracking, no ads' },
];

export function OnboardingScreen({ navigation }: StackScreenProps<'Onboarding'>): ReactElement {
  const titleVariant = useIsCompactWidth() ? 'title' : 'largeTitle';
  const updateSettings = useUpdateSettings();
  const { data: permission } = useGetPhotoPermissionQuery();
  const [requestPermission, permissionRequest] = useRequestPhotoPermissionMutation();

  function finishOnboarding(): void {
    updateSettings({ hasCompletedOnboarding: true });
    navigation.reset({ routes: [{ name: 'Tabs' }] });
  }

  // Access can also arrive later, from the phone's settings.
  const isSettled =
    permissionRequest.isError ||
    (permissionRequest.isSuccess && permission !== undefined && !isScanBlocked(permission));
  const handleSettled = useEffectEvent(finishOnboarding);
  useEffect(() => {
    if (isSettled) {
      handleSettled();
    }
  }, [isSettled]);

  const skipButton = <Button label="Not now" variant="text" onPress={finishOnboarding} />;

  if (
    permissionRequest.isSuccess &&
    permission &&
    permission.access !== 'undetermined' &&
    isScanBlocked(permission)
  ) {
    return (
      <Screen footer={skipButton}>
        <PhotoAccessState permission={permission} />
      </Screen>
    );
  }

  return (
    <Screen
      footer={
        <>
          <Button
            label="Allow photo access"
            isLoading={permissionRequest.isLoading}
            onPress={requestPermission}
          />
          {skipButton}
        </>
      }>
      <OnboardingIllustration />
      <View style={styles.text}>
        <Title variant={titleVariant}>Your photos already know the way</Title>
        <AppText color="textSecondary">
          Pick the dates and get your route back: every place, in order, with what you saw there.
        </AppText>
        {PRIVACY_POINTS.map(({ icon, text }) => (
          <View key={text} style={styles.point}>
            <IconTile icon={icon} />
            <AppText variant="bodyStrong" style={styles.pointText}>
              {text}
            </AppText>
          </View>
        ))}
      </View>
    </Screen>
  );
}

const styles = StyleSheet.create({
  text: { gap: 10, paddingHorizontal: spacing.xs, paddingVertical: spacing.sm },
  point: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  pointText: { flex: 1 },
});
