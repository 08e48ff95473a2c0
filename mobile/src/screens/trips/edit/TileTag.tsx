import type { ReactElement } from 'react';
import { View } from 'react-native';

import { AppText } from '../../../components/AppText';
import { createThemedStyles, radii } from '../../../theme';

/** A short text in the lower corner of a `PhotoTile`. */
export function TileTag({ text }: { text: string }): ReactElement {
  const styles = useStyles();
  return (
    <View style={styles.tag}>
      <AppText variant="mono" maxFontSizeMultiplier={1.3}>
        {text}
      </AppText>
    </View>
  );
}

const useStyles = createThemedStyles(colors => ({
  tag: {
    position: 'absolute',
    bottom: 7,
    left: 7,
    paddingHorizontal: 7,
    paddingVertical: 1,
    borderRadius: radii.pill,
    backgroundColor: colors.surface,
  },
}));
