import Accessibility from 'lucide-react-native/icons/accessibility';
import Clock from 'lucide-react-native/icons/clock';
import Globe from 'lucide-react-native/icons/globe';
import MapPin from 'lucide-react-native/icons/map-pin';
import Phone from 'lucide-react-native/icons/phone';
import Star from 'lucide-react-native/icons/star';
import Ticket from 'lucide-react-native/icons/ticket';
import Utensils from 'lucide-react-native/icons/utensils';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '../../components/AppText';
import { Icon, type IconGlyph } from '../../components/Icon';
import { ListGroup } from '../../components/ListGroup';
import { Touchable } from '../../components/Touchable';
import type { FactLabel, PlaceFact } from '../../domain/placeCard/placeFacts';
import { useOpenLink } from '../../hooks/useOpenLink';
import { spacing } from '../../theme';

const ICON_SIZE = 18;
const ICON_GAP = 10;

const FACT_ICONS: Record<FactLabel, IconGlyph> = {
  Address: MapPin,
  Hours: Clock,
  Rating: Star,
  Website: Globe,
  Phone,
  Admission: Ticket,
  Wheelchair: Accessibility,
  Cuisine: Utensils,
};

/** A value that does not fit beside its label moves below it. */
function FactRow({ label, value, url }: PlaceFact): ReactElement {
  const openLink = useOpenLink();
  const content = (
    <>
      <View style={styles.label}>
        <Icon glyph={FACT_ICONS[label]} size={ICON_SIZE} color="textMuted" />
        <AppText color="textMuted">{label}</AppText>
      </View>
      <AppText
        variant="bodyStrong"
        color={url ? 'accentText' : 'textPrimary'}
        selectable={!url}
        style={styles.value}>
        {value}
      </AppText>
    </>
  );
  return url ? (
    <Touchable role="link" onPress={() => openLink(url)} style={styles.row}>
      {content}
    </Touchable>
  ) : (
    <View accessible style={styles.row}>
      {content}
    </View>
  );
}

export function FactTable({ facts }: { facts: PlaceFact[] }): ReactElement {
  return (
    <ListGroup>
      {facts.map(fact => (
        <FactRow key={fact.label} {...fact} />
      ))}
    </ListGroup>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'space-between',
    rowGap: 2,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.md,
  },
  label: { flexDirection: 'row', alignItems: 'center', alignSelf: 'flex-start', gap: ICON_GAP },
  value: { flexShrink: 1, paddingLeft: ICON_SIZE + ICON_GAP, lineHeight: 22 },
});
