import { compact } from 'es-toolkit';
import type { ReactElement } from 'react';

import { formatDate } from '../../domain/format';
import { formatStopLocation } from '../../domain/placeCard/formatStopLocation';
import { toLocalDate } from '../../domain/time';
import type { StackScreenProps } from '../../navigation/routes';
import { useGetVisitedPlaceQuery } from '../../store/placesApi';
import { PlaceCardLayout } from './PlaceCardLayout';
import { PlaceDetails } from './PlaceDetails';
import { PlaceFallback } from './PlaceFallback';
import { PlaceMap } from './PlaceMap';
import { PlacePhotos } from './PlacePhotos';
import { VisitList } from './VisitList';

export function PlaceCardScreen({ route }: StackScreenProps<'PlaceCard'>): ReactElement {
  const placeQuery = useGetVisitedPlaceQuery(route.params.stopId);
  const place = placeQuery.currentData;
  const isDeleted = placeQuery.error?.code === 'stop_not_found';
  if (!place || isDeleted) {
    return <PlaceFallback title="Place" query={placeQuery} isDeleted={isDeleted} />;
  }

  const { stop, visits } = place;
  const hasPhotos = visits.length > 0;
  const date = formatDate(toLocalDate(stop.arrivedAt, stop.utcOffsetMinutes));
  return (
    <PlaceCardLayout
      key={stop.id}
      overline={compact([formatStopLocation(stop), `visited ${date}`]).join(' · ')}
      title={stop.name}
      renderHero={size =>
        hasPhotos ? (
          <PlacePhotos place={place} width={size.width} />
        ) : (
          <PlaceMap place={stop} size={size} />
        )
      }>
      {stop.placeId !== null && <PlaceDetails key={stop.placeId} placeId={stop.placeId} />}
      {hasPhotos && <VisitList visits={visits} />}
    </PlaceCardLayout>
  );
}
