import Minus from 'lucide-react-native/icons/minus';
import Plus from 'lucide-react-native/icons/plus';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '../../components/AppText';
import { Button } from '../../components/Button';
import { ButtonRow } from '../../components/ButtonRow';
import { IconButton } from '../../components/IconButton';
import { useBackButton } from '../../hooks/useBackButton';
import { MAX_COMPACT_FONT_SCALE, spacing } from '../../theme';
import { FloatingCard } from './FloatingCard';
import { MapOverlay } from './MapOverlay';
import { PIN_SIZE, PinMarker } from './PinMarker';

interface PinPositionOverlayProps {
  onZoom: (levelCount: number) => void;
  onConfirm: () => void;
  onCancel: () => void;
}

/** Holds a pin over the center of the map while the user moves the map under it. */
export function PinPositionOverlay({
  onZoom,
  onConfirm,
  onCancel,
}: PinPositionOverlayProps): ReactElement {
  useBackButton({ isEnabled: true, onPress: onCancel });
  return (
    <>
      <View aria-hidden style={styles.pin}>
        <PinMarker />
      </View>
      <MapOverlay
        header={
          <FloatingCard role="status" style={styles.hint}>
            <AppText
              variant="bodyStrong"
              maxFontSizeMultiplier={MAX_COMPACT_FONT_SCALE}
              align="center">
              Move the map under the pin
            </AppText>
            <AppText
              variant="footnote"
              maxFontSizeMultiplier={MAX_COMPACT_FONT_SCALE}
              color="textMuted"
              align="center">
              Or press and hold any spot.
            </AppText>
          </FloatingCard>
        }
        leadingButton={<IconButton icon={Minus} label="Zoom out" onPress={() => onZoom(-1)} />}
        trailingButton={<IconButton icon={Plus} label="Zoom in" onPress={() => onZoom(1)} />}
        footer={
          <FloatingCard style={styles.actions}>
            <ButtonRow>
              <Button label="Cancel" variant="secondary" onPress={onCancel} />
              <Button label="Pin here" onPress={onConfirm} />
            </ButtonRow>
          </FloatingCard>
        }
      />
    </>
  );
}

const styles = StyleSheet.create({
  pin: {
    position: 'absolute',
    left: '50%',
    bottom: '50%',
    marginLeft: -PIN_SIZE / 2,
    transformOrigin: 'bottom',
    transform: [{ scale: 1.3 }],
    pointerEvents: 'none',
  },
  hint: { gap: 2, padding: spacing.md },
  actions: { marginBottom: spacing.sm, padding: 14 },
});
