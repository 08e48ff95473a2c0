import Circle from 'lucide-react-native/icons/circle';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import { AppText } from '../../components/AppText';
import { Card } from '../../components/Card';
import { Footnote } from '../../components/Footnote';
import { Icon } from '../../components/Icon';
import { Screen } from '../../components/Screen';
import { ScreenHeader } from '../../components/ScreenHeader';
import { Touchable } from '../../components/Touchable';
import type { Appearance } from '../../domain/settings';
import { useSettings, useUpdateSettings } from '../../hooks/useSettings';
import { createThemedStyles, spacing } from '../../theme';
import { PREVIEW_SIZE, SchemePreview } from './SchemePreview';
import { APPEARANCE_LABELS } from './settingLabels';

function AppearanceOption({ appearance }: { appearance: Appearance }): ReactElement {
  const styles = useStyles();
  const isSelected = useSettings().appearance === appearance;
  const updateSettings = useUpdateSettings();
  return (
    <Touchable
      role="radio"
      aria-checked={isSelected}
      onPress={() => updateSettings({ appearance })}
      style={styles.option}>
      <View aria-hidden style={[styles.frame, isSelected && styles.selectedFrame]}>
        <View style={styles.preview}>
          <SchemePreview scheme={appearance === 'light' ? 'light' : 'dark'} />
          {appearance === 'system' && (
            <View style={styles.leftHalf}>
              <View style={styles.leftHalfContent}>
                <SchemePreview scheme="light" />
              </View>
            </View>
          )}
        </View>
      </View>
      <AppText variant="bodyStrong" numberOfLines={1} adjustsFontSizeToFit>
        {APPEARANCE_LABELS[appearance]}
      </AppText>
      <Icon
        glyph={isSelected ? CircleCheck : Circle}
        size={22}
        color={isSelected ? 'accent' : 'disabled'}
      />
    </Touchable>
  );
}

export function AppearanceScreen(): ReactElement {
  const styles = useStyles();
  return (
    <Screen header={<ScreenHeader title="Appearance" />}>
      <Card role="radiogroup" aria-label="Appearance" style={styles.options}>
        <AppearanceOption appearance="system" />
        <AppearanceOption appearance="light" />
        <AppearanceOption appearance="dark" />
      </Card>
      <Footnote>System follows your phone’s light or dark setting.</Footnote>
    </Screen>
  );
}

const useStyles = createThemedStyles(colors => ({
  options: { flexDirection: 'row', gap: 10 },
  option: { flex: 1, alignItems: 'center', gap: spacing.sm },
  frame: {
    alignSelf: 'stretch',
    padding: 2,
    borderRadius: 18,
    borderWidth: 2,
    borderColor: colors.border,
  },
  selectedFrame: { borderColor: colors.accent },
  preview: {
    aspectRatio: PREVIEW_SIZE.width / PREVIEW_SIZE.height,
    overflow: 'hidden',
    borderRadius: 14,
  },
  leftHalf: { position: 'absolute', width: '50%', height: '100%', overflow: 'hidden' },
  leftHalfContent: { width: '200%', height: '100%' },
}));
