import { uniq, uniqBy } from 'es-toolkit';
import X from 'lucide-react-native/icons/x';
import { type ReactElement, useState } from 'react';
import { View } from 'react-native';

import { AppText } from '../../components/AppText';
import { Medal } from '../../components/Medal';
import { PlainIconButton } from '../../components/PlainIconButton';
import { Touchable } from '../../components/Touchable';
import { formatCount } from '../../domain/format';
import { getAwardId } from '../../domain/trips/recordIds';
import { useIsCompactWidth } from '../../hooks/useIsCompactWidth';
import { useRootNavigation } from '../../navigation/routes';
import { useGetNewMedalsQuery } from '../../store/awardsApi';
import { createThemedStyles, radii, spacing } from '../../theme';

const MEDAL_SIZE = 44;
const MEDAL_OVERLAP = 14;

/** Announces the medals that a trip added. Renders nothing when it added none. */
export function NewMedalsCard({ tripId }: { tripId: string }): ReactElement | null {
  const styles = useStyles();
  const navigation = useRootNavigation();
  const previewCount = useIsCompactWidth() ? 2 : 3;
  const [isDismissed, setIsDismissed] = useState(false);
  const { data: medals = [] } = useGetNewMedalsQuery(tripId, { skip: isDismissed });
  if (isDismissed || medals.length === 0) {
    return null;
  }

  const firstOfEachKind = uniqBy(medals, medal => medal.kind);
  const previewMedals = uniq([...firstOfEachKind, ...medals]).slice(0, previewCount);
  const title = formatCount(medals.length, 'new medal');
  const names = previewMedals.map(medal => medal.name).join(', ');
  return (
    <View style={styles.card}>
      <Touchable
        aria-label={`${title}, see your awards`}
        onPress={() => navigation.popTo('Tabs', { screen: 'Awards' })}
        style={styles.link}>
        <View style={styles.medals}>
          {previewMedals.map((medal, index) => (
            <View key={getAwardId(medal)} style={[styles.medal, { zIndex: previewCount - index }]}>
              <Medal design={medal} size={MEDAL_SIZE} />
            </View>
          ))}
        </View>
        <View style={styles.text}>
          <AppText variant="bodyStrong" color="accentText">
            {title}
          </AppText>
          <AppText variant="footnote" color="textSecondary" numberOfLines={1}>
            {medals.length > previewCount ? `${names}…` : names}
          </AppText>
        </View>
      </Touchable>
      <PlainIconButton
        icon={X}
        label="Dismiss new medals"
        color="accentText"
        onPress={() => setIsDismissed(true)}
      />
    </View>
  );
}

const useStyles = createThemedStyles(colors => ({
  card: { flexDirection: 'row', borderRadius: radii.input, backgroundColor: colors.accentSurface },
  link: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 10,
    paddingLeft: 10,
    paddingVertical: spacing.sm,
  },
  medals: { flexDirection: 'row', paddingRight: MEDAL_OVERLAP },
  medal: { marginRight: -MEDAL_OVERLAP },
  text: { flex: 1 },
}));
