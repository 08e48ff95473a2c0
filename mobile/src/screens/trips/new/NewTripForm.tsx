import { type ReactElement, type ReactNode, useEffect, useMemo, useState } from 'react';

import { DateRangeField } from '../../../components/DateRangeField';
import { DiscardGuard } from '../../../components/DiscardGuard';
import { LimitedAccessBanner } from '../../../components/LimitedAccessBanner';
import { Screen } from '../../../components/Screen';
import { TextField } from '../../../components/TextField';
import type { DateRange } from '../../../domain/time';
import type { RouteDraft } from '../../../domain/trips/routeDraft';
import { suggestTripTitle } from '../../../domain/trips/suggestTripTitle';
import { tripDatesSchema, tripTitleSchema } from '../../../domain/trips/tripForm';
import { getValidationMessage } from '../../../domain/validation';
import { useLibraryRevision } from '../../../hooks/useLibraryRevision';
import { useRootNavigation } from '../../../navigation/routes';
import { useCreateTripTask, useScanRouteTask } from '../../../store/tripsApi';
import { NewTripFooter } from './NewTripFooter';
import { RoutePreview } from './RoutePreview';

interface NewTripFormProps {
  header: ReactNode;
  initialDates: DateRange;
}

/** Scans as soon as the dates are valid, so that the traveller sees the route before saving it. */
export function NewTripForm({ header, initialDates }: NewTripFormProps): ReactElement {
  const navigation = useRootNavigation();
  const [dates, setDates] = useState(initialDates);
  const [typedTitle, setTypedTitle] = useState<string | null>(null);
  const { state: scan, start: startScan, cancel: cancelScan } = useScanRouteTask();
  const { state: creation, start: createTrip, cancel: cancelCreation } = useCreateTripTask();
  const libraryRevision = useLibraryRevision();

  const route = scan.status === 'succeeded' && scan.result.stops.length > 0 ? scan.result : null;
  const suggestedTitle = useMemo(() => (route ? suggestTripTitle(route.stops) : ''), [route]);
  const title = typedTitle ?? suggestedTitle;
  const titleError = typedTitle === null ? undefined : getValidationMessage(tripTitleSchema, title);
  const datesError = getValidationMessage(tripDatesSchema, dates);

  useEffect(() => {
    if (datesError === undefined) {
      void startScan(dates);
    } else {
      cancelScan();
    }
  }, [dates, datesError, libraryRevision, startScan, cancelScan]);

  async function saveTrip(scannedRoute: RouteDraft): Promise<void> {
    const outcome = await createTrip({ title, dates, route: scannedRoute });
    if (outcome.status === 'succeeded') {
      const { skippedCount } = scannedRoute;
      navigation.replace('TripDetail', { tripId: outcome.result, isNew: true, skippedCount });
    }
  }

  const footer = (
    <NewTripFooter
      scan={scan}
      creation={creation}
      hasValidDates={datesError === undefined}
      onScan={() => startScan(dates)}
      onCancel={scan.status === 'running' ? cancelScan : cancelCreation}
      onCreate={route && titleError === undefined ? () => saveTrip(route) : undefined}
    />
  );
  const isSubmitted = creation.status === 'running' || creation.status === 'succeeded';
  return (
    <Screen header={header} footer={footer}>
      <LimitedAccessBanner />
      <TextField
        label="Title"
        placeholder="We’ll suggest one"
        returnKeyType="done"
        selectTextOnFocus={typedTitle === null}
        value={title}
        error={titleError}
        onChangeText={setTypedTitle}
      />
      <DateRangeField value={dates} error={datesError} onChange={setDates} />
      <RoutePreview scan={scan} hasValidDates={datesError === undefined} />
      <DiscardGuard
        hasUnsavedText={Boolean(typedTitle) && !isSubmitted}
        title="Discard this trip?"
        message="You’ve named it, but it hasn’t been created yet."
      />
    </Screen>
  );
}
