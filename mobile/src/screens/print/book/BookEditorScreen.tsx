import { type ReactElement, useMemo } from 'react';

import { QueryFallback } from '../../../components/QueryFallback';
import { Screen } from '../../../components/Screen';
import { ScreenHeader } from '../../../components/ScreenHeader';
import type { BookLayoutOptions } from '../../../domain/book/pageLayout';
import { useSettings } from '../../../hooks/useSettings';
import type { StackScreenProps } from '../../../navigation/routes';
import { useGetBookPagesQuery } from '../../../store/printApi';
import { ProGate } from '../../pro/ProGate';
import { NoPhotosScreen } from '../../trips/NoPhotosScreen';
import { PrintSourceLoader } from '../PrintSourceLoader';
import { BOOK_TITLE, BookEditor } from './BookEditor';
import { BookIllustration } from './BookIllustration';

function SavedBookLoader({ options }: { options: BookLayoutOptions }): ReactElement {
  const { trip, photos } = options.source;
  const pagesQuery = useGetBookPagesQuery(trip.id);

  if (photos.length === 0) {
    return <NoPhotosScreen title={BOOK_TITLE} tripId={trip.id} purpose="print" />;
  }
  if (pagesQuery.currentData === undefined) {
    return (
      <Screen header={<ScreenHeader title={BOOK_TITLE} />}>
        <QueryFallback query={pagesQuery} skeletonHeights={[300, 72, 72, 72]} />
      </Screen>
    );
  }
  return <BookEditor options={options} savedPages={pagesQuery.currentData} />;
}

function GatedBook(props: Pick<BookLayoutOptions, 'source' | 'baseMap'>): ReactElement {
  const { source, baseMap } = props;
  const { distanceUnit } = useSettings();
  const options = useMemo(
    () => ({ source, baseMap, distanceUnit, bleed: 0 }),
    [source, baseMap, distanceUnit],
  );
  return (
    <ProGate
      title={BOOK_TITLE}
      headline="Hold this trip in your hands"
      message="Pro lays out an A5 book from your photos, ready to print at home or in a shop."
      illustration={<BookIllustration options={options} />}>
      <SavedBookLoader options={options} />
    </ProGate>
  );
}

export function BookEditorScreen({ route }: StackScreenProps<'BookEditor'>): ReactElement {
  return (
    <PrintSourceLoader tripId={route.params.tripId} title={BOOK_TITLE}>
      {(source, baseMap) => <GatedBook source={source} baseMap={baseMap} />}
    </PrintSourceLoader>
  );
}
