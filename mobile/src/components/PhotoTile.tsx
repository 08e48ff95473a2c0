import Check from 'lucide-react-native/icons/check';
import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { createThemedStyles, radii } from '../theme';
import { AssetImage } from './AssetImage';
import { Icon } from './Icon';
import { Touchable } from './Touchable';

interface PhotoTileProps {
  uri: string | null;
  /** Read by screen readers. */
  label: string;
  /** A checkbox shows an empty mark while it is not selected. */
  role?: 'button' | 'checkbox' | 'radio';
  isSelected?: boolean;
  onPress: () => void;
  /** Drawn over the photo. */
  children?: ReactNode;
}

/** A square cell of a `PhotoGrid`. */
export function PhotoTile({
  uri,
  label,
  role = 'button',
  isSelected,
  onPress,
  children,
}: PhotoTileProps): ReactElement {
  const styles = useStyles();
  return (
    <Touchable role={role} aria-label={label} aria-checked={isSelected} onPress={() => onPress()}>
      <AssetImage uri={uri} style={styles.image} />
      {children}
      {isSelected && <View style={[StyleSheet.absoluteFill, styles.outline]} />}
      {(isSelected || role === 'checkbox') && (
        <View style={[styles.mark, isSelected && styles.selectedMark]}>
          {isSelected && <Icon glyph={Check} size={15} color="onAccent" />}
        </View>
      )}
    </Touchable>
  );
}

const useStyles = createThemedStyles(colors => ({
  image: { aspectRatio: 1, borderRadius: radii.thumbnail },
  outline: { borderWidth: 3, borderRadius: radii.thumbnail, borderColor: colors.accent },
  mark: {
    position: 'absolute',
    top: 7,
    right: 7,
    width: 26,
    height: 26,
    alignItems: 'center',
    justifyContent: 'center',
    borderWidth: 2,
    borderRadius: radii.pill,
    borderColor: colors.onPhoto,
    backgroundColor: colors.backdrop,
  },
  selectedMark: { backgroundColor: colors.accent },
}));
