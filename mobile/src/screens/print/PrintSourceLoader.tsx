import { type ReactElement, useMemo } from 'react';

import { useBundledData } from '../../components/map/useBundledData';
import { QueryFallback } from '../../components/QueryFallback';
import { Screen } from '../../components/Screen';
import { ScreenHeader } from '../../components/ScreenHeader';
import { TripLoader } from '../../components/TripLoader';
import type { BaseMapData } from '../../domain/map/baseMapFormat';
import { loadBaseMap } from '../../domain/map/loadBaseMap';
import { createPrintSource, type PrintSource } from '../../domain/print/printPhoto';
import type { TripDetail } from '../../domain/trips/tripSummary';
import { useGetTripPhotosQuery } from '../../store/tripsApi';

interface PrintSourceLoaderProps {
  tripId: string;
  /** The screen's title until everything is loaded. */
  title: string;
  children: (source: PrintSource, baseMap: BaseMapData) => ReactElement;
}

function PhotoLoader(props: PrintSourceLoaderProps & { detail: TripDetail }): ReactElement {
  const { tripId, title, detail, children } = props;
  const baseMap = useBundledData(loadBaseMap);
  const photosQuery = useGetTripPhotosQuery(tripId);
  const photos = photosQuery.currentData;
  const source = useMemo(() => photos && createPrintSource(detail, photos), [detail, photos]);

  if (source && baseMap) {
    return children(source, baseMap);
  }
  return (
    <Screen header={<ScreenHeader title={title} />}>
      <QueryFallback query={photosQuery} skeletonHeights={[300, 72, 72, 72]} />
    </Screen>
  );
}

/** The loading, failed and deleted states that the three print screens share. */
export function PrintSourceLoader(props: PrintSourceLoaderProps): ReactElement {
  return (
    <TripLoader tripId={props.tripId} title={props.title}>
      {detail => <PhotoLoader {...props} detail={detail} />}
    </TripLoader>
  );
}
