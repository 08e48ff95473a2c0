import { type ReactElement, useMemo } from 'react';

import { QueryFallback } from '../../../components/QueryFallback';
import { Screen } from '../../../components/Screen';
import { ScreenHeader } from '../../../components/ScreenHeader';
import type { BookDraft } from '../../../domain/book/bookDraft';
import type { BookLayoutOptions } from '../../../domain/book/pageLayout';
import { useSettings } from '../../../hooks/useSettings';
import type { StackScreenProps } from '../../../navigation/routes';
import { useGetBookDraftQuery, useGetBookPagesQuery } from '../../../store/printApi';
import { ProGate } from '../../pro/ProGate';
import { NoPhotosScreen } from '../../trips/NoPhotosScreen';
import { EDITOR_SKELETON_HEIGHTS } from '../EditorLayout';
import { TripQueryLoader } from '../TripQueryLoader';
import { BOOK_TITLE, BookEditor } from './BookEditor';
import { BookIllustration } from './BookIllustration';

interface SavedBookLoaderProps {
  draft: BookDraft;
  options: BookLayoutOptions;
}

function SavedBookLoader({ draft, options }: SavedBookLoaderProps): ReactElement {
  const { trip, photos } = draft.source;
  const pagesQuery = useGetBookPagesQuery(trip.id);

  if (photos.length === 0) {
    return <NoPhotosScreen title={BOOK_TITLE} tripId={trip.id} purpose="print" />;
  }
  if (pagesQuery.currentData === undefined) {
    return (
      <Screen header={<ScreenHeader title={BOOK_TITLE} />}>
        <QueryFallback query={pagesQuery} skeletonHeights={EDITOR_SKELETON_HEIGHTS} />
      </Screen>
    );
  }
  return <BookEditor draft={draft} options={options} savedPages={pagesQuery.currentData} />;
}

function GatedBook({ draft }: { draft: BookDraft }): ReactElement {
  const { distanceUnit } = useSettings();
  const options = useMemo(
    () => ({ trip: draft.source.trip, map: draft.map, distanceUnit, bleed: 0 }),
    [draft, distanceUnit],
  );
  return (
    <ProGate
      title={BOOK_TITLE}
      headline="Hold this trip in your hands"
      message="Pro lays out an A5 book from your photos, ready to print at home or in a shop."
      illustration={<BookIllustration draft={draft} options={options} />}>
      <SavedBookLoader draft={draft} options={options} />
    </ProGate>
  );
}

export function BookEditorScreen({ route }: StackScreenProps<'BookEditor'>): ReactElement {
  const { tripId } = route.params;
  const query = useGetBookDraftQuery(tripId);
  return (
    <TripQueryLoader
      tripId={tripId}
      title={BOOK_TITLE}
      query={query}
      skeletonHeights={EDITOR_SKELETON_HEIGHTS}>
      {draft => <GatedBook draft={draft} />}
    </TripQueryLoader>
  );
}
