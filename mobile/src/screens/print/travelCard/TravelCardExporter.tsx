import Download from 'lucide-react-native/icons/download';
import Share from 'lucide-react-native/icons/share';
import { type ReactElement, useRef } from 'react';
import { PixelRatio, View } from 'react-native';

import { Button } from '../../../components/Button';
import { ButtonRow } from '../../../components/ButtonRow';
import { Screen } from '../../../components/Screen';
import { ScreenHeader } from '../../../components/ScreenHeader';
import { useSnackbar } from '../../../components/Snackbar';
import {
  TRAVEL_CARD_PIXEL_SIZE,
  type TravelCardDraft,
} from '../../../domain/print/travelCardLayout';
import { useSaveTravelCardTask, useShareTravelCardTask } from '../../../store/printApi';
import { createThemedStyles, radii, shadows, spacing } from '../../../theme';
import { PreviewArea } from '../preview/PreviewArea';
import { TravelCard } from './TravelCard';

export const TRAVEL_CARD_TITLE = 'Travel card';

export function TravelCardExporter({ trip, totals, layout }: TravelCardDraft): ReactElement {
  const { title, countryCodes } = trip;
  const styles = useStyles();
  const showSnackbar = useSnackbar();
  const captureRef = useRef<View>(null);
  const saveTask = useSaveTravelCardTask();
  const shareTask = useShareTravelCardTask();
  const totalTexts = totals.map(({ value, label }) => `${value} ${label}`);

  async function exportCard(task: typeof saveTask, successMessage?: string): Promise<void> {
    if (!captureRef.current) {
      return;
    }
    const outcome = await task.start({ view: captureRef.current, title });
    const text = outcome.status === 'failed' ? outcome.error.message : successMessage;
    if (text && outcome.status !== 'cancelled') {
      showSnackbar({ text });
    }
  }

  const footer = (
    <ButtonRow>
      <Button
        label="Save"
        icon={Download}
        variant="secondary"
        isLoading={saveTask.state.status === 'running'}
        onPress={() => exportCard(saveTask, 'Saved to your photos')}
      />
      <Button
        label="Share"
        icon={Share}
        isLoading={shareTask.state.status === 'running'}
        onPress={() => exportCard(shareTask)}
      />
    </ButtonRow>
  );
  return (
    <View style={styles.root}>
      {/* Android enlarges a small view's pixels, so a full-size copy behind the screen is captured. */}
      <View ref={captureRef} collapsable={false} style={styles.captureCopy}>
        <TravelCard
          layout={layout}
          countryCodes={countryCodes}
          width={TRAVEL_CARD_PIXEL_SIZE.width / PixelRatio.get()}
        />
      </View>
      <Screen
        header={<ScreenHeader title={TRAVEL_CARD_TITLE} />}
        footer={footer}
        isScrollable={false}>
        <View
          accessible
          role="img"
          aria-label={`${title}: ${totalTexts.join(', ')}`}
          style={styles.preview}>
          <PreviewArea pageSize={layout}>
            {width => (
              <TravelCard
                layout={layout}
                countryCodes={countryCodes}
                width={width}
                style={styles.card}
              />
            )}
          </PreviewArea>
        </View>
      </Screen>
    </View>
  );
}

const useStyles = createThemedStyles(colors => ({
  root: { flex: 1, overflow: 'hidden' },
  captureCopy: { position: 'absolute' },
  preview: { flex: 1, paddingHorizontal: spacing.gutter, paddingBottom: spacing.md },
  card: {
    borderRadius: radii.sheet,
    outlineWidth: 1,
    outlineStyle: 'solid',
    outlineColor: colors.border,
    boxShadow: shadows.floating,
  },
}));
