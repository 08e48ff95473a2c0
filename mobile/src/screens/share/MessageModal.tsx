import type { ReactElement } from 'react';
import { ScrollView, StyleSheet } from 'react-native';

import { AppText } from '../../components/AppText';
import { Card } from '../../components/Card';
import { FullScreenModal } from '../../components/FullScreenModal';
import { useBottomClearance } from '../../components/Screen';
import { buildShareText, type TripShare } from '../../domain/share/tripShare';
import { useAppConfig } from '../../hooks/useAppConfig';
import { spacing } from '../../theme';

interface MessageModalProps {
  share: TripShare;
  onClose: () => void;
}

export function MessageModal({ share, onClose }: MessageModalProps): ReactElement {
  const { storeUrl } = useAppConfig();
  const paddingBottom = useBottomClearance();
  return (
    <FullScreenModal title="Message" subtitle="sent with the photos" onClose={onClose}>
      <ScrollView contentContainerStyle={[styles.content, { paddingBottom }]}>
        <Card>
          <AppText selectable>{buildShareText(share, storeUrl)}</AppText>
        </Card>
      </ScrollView>
    </FullScreenModal>
  );
}

const styles = StyleSheet.create({
  content: { paddingTop: spacing.xs, paddingHorizontal: spacing.gutter },
});
