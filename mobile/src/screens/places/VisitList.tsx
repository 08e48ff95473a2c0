import ChevronRight from 'lucide-react-native/icons/chevron-right';
import { type ReactElement, useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '../../components/AppText';
import { AssetImage } from '../../components/AssetImage';
import { Button } from '../../components/Button';
import { Icon } from '../../components/Icon';
import { ListGroup } from '../../components/ListGroup';
import { Touchable } from '../../components/Touchable';
import { formatCount, formatDate, pluralize } from '../../domain/format';
import type { PlaceVisit } from '../../domain/placeCard/visitedPlace';
import { toLocalDate } from '../../domain/time';
import { useRootNavigation } from '../../navigation/routes';
import { radii, spacing } from '../../theme';

const VISIT_BATCH_SIZE = 10;

function VisitRow({ stopId, tripTitle, photos }: PlaceVisit): ReactElement {
  const navigation = useRootNavigation();
  const [{ tripId, uri, takenAt, utcOffsetMinutes }] = photos;
  const date = formatDate(toLocalDate(takenAt, utcOffsetMinutes));
  return (
    <Touchable onPress={() => navigation.push('Blog', { tripId, stopId })} style={styles.row}>
      <AssetImage uri={uri} style={styles.thumbnail} />
      <View style={styles.text}>
        <AppText variant="bodyStrong" numberOfLines={2}>
          {tripTitle}
        </AppText>
        <AppText variant="mono" color="textMuted">
          {date} · {formatCount(photos.length, 'photo')}
        </AppText>
      </View>
      <Icon glyph={ChevronRight} size={18} color="textMuted" />
    </Touchable>
  );
}

export function VisitList({ visits }: { visits: PlaceVisit[] }): ReactElement {
  const [shownCount, setShownCount] = useState(VISIT_BATCH_SIZE);
  return (
    <View style={styles.section}>
      <AppText role="heading" variant="heading" style={styles.heading}>
        Your {pluralize(visits.length, 'visit')}
      </AppText>
      <ListGroup>
        {visits.slice(0, shownCount).map(visit => (
          <VisitRow key={visit.stopId} {...visit} />
        ))}
        {visits.length > shownCount && (
          <Button
            label="Show more"
            variant="text"
            onPress={() => setShownCount(shownCount + VISIT_BATCH_SIZE)}
          />
        )}
      </ListGroup>
    </View>
  );
}

const styles = StyleSheet.create({
  section: { gap: spacing.sm, paddingTop: spacing.xs },
  heading: { paddingHorizontal: spacing.xs },
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.md, padding: spacing.md },
  thumbnail: { width: 46, height: 46, borderRadius: radii.thumbnail },
  text: { flex: 1, gap: 2 },
});
