import Maximize from 'lucide-react-native/icons/maximize';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import type { Padding } from '../../domain/map/plane';
import { spacing } from '../../theme';
import { IconButton } from '../IconButton';

interface FitRouteButtonProps {
  /** The edges of the map that other views cover. */
  padding: Padding;
  onPress: () => void;
}

export function FitRouteButton({ padding, onPress }: FitRouteButtonProps): ReactElement {
  const position = { left: padding.left + spacing.gutter, bottom: padding.bottom + spacing.md };
  return (
    <View style={[styles.corner, position]}>
      <IconButton icon={Maximize} label="Show the whole route" onPress={onPress} />
    </View>
  );
}

const styles = StyleSheet.create({ corner: { position: 'absolute' } });
