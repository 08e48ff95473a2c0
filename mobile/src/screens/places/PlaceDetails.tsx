import CloudAlert from 'lucide-react-native/icons/cloud-alert';
import Lock from 'lucide-react-native/icons/lock';
import SearchX from 'lucide-react-native/icons/search-x';
import WifiOff from 'lucide-react-native/icons/wifi-off';
import type { ReactElement } from 'react';

import type { PlaceResponse } from '../../api/schema';
import { Banner } from '../../components/Banner';
import { Button } from '../../components/Button';
import { ListGroup } from '../../components/ListGroup';
import { ListRow } from '../../components/ListRow';
import { MessageCard } from '../../components/MessageCard';
import { Skeleton } from '../../components/Skeleton';
import { formatDate } from '../../domain/format';
import { listDirectoryFacts, listPlaceFacts } from '../../domain/placeCard/placeFacts';
import { getLandmarkTitle } from '../../domain/places/placeId';
import { toDeviceDate } from '../../domain/time';
import { useIsPro } from '../../hooks/useIsPro';
import { useNetworkStatus } from '../../hooks/useNetworkStatus';
import { useRootNavigation } from '../../navigation/routes';
import { useFetchPlaceDetailsQuery, useGetCachedPlaceDetailsQuery } from '../../store/placesApi';
import { getErrorMessage } from '../../store/serviceError';
import { ArticleSummary } from './ArticleSummary';
import { FactTable } from './FactTable';
import { SourceCredits } from './SourceCredits';

const UNAVAILABLE_TITLE = 'Details need internet';

function DetailSections({ details }: { details: PlaceResponse }): ReactElement {
  const { placeId, articleTitle, articleSummary, articleUrl, directory } = details;
  const navigation = useRootNavigation();
  const isPro = useIsPro();
  const directoryFacts = isPro && directory ? listDirectoryFacts(directory) : [];
  const facts = [...listPlaceFacts(details), ...directoryFacts];

  if (facts.length === 0 && articleSummary === null) {
    return (
      <MessageCard
        icon={SearchX}
        title="Off the beaten track"
        message="Our sources have no address or article for this place."
      />
    );
  }
  return (
    <>
      {articleSummary !== null && (
        <ArticleSummary
          nearbyTitle={getLandmarkTitle(placeId) === null ? articleTitle : null}
          summary={articleSummary}
          url={articleUrl}
        />
      )}
      {facts.length > 0 && <FactTable facts={facts} />}
      <SourceCredits attributions={details.attributions} />
      {!isPro && (
        <ListGroup>
          <ListRow
            icon={Lock}
            label="More details with Pro"
            description="Phone, admission and access"
            onPress={() => navigation.navigate('Pro')}
          />
        </ListGroup>
      )}
    </>
  );
}

/** Shows the cached details at once, and replaces them when the server has answered. */
export function PlaceDetails({ placeId }: { placeId: string }): ReactElement {
  const { isOnline } = useNetworkStatus();
  const cacheQuery = useGetCachedPlaceDetailsQuery(placeId);
  const { data, error, isError, refetch } = useFetchPlaceDetailsQuery(placeId, { skip: !isOnline });
  const details = data ?? cacheQuery.data;
  const isUnavailable = !isOnline || isError;
  const retryAction = isOnline ? { label: 'Try again', onPress: refetch } : undefined;

  if (details) {
    const savedDate = formatDate(toDeviceDate(Date.parse(details.fetchedAt)));
    return (
      <>
        {isUnavailable && (
          <Banner
            icon={WifiOff}
            title={UNAVAILABLE_TITLE}
            message={`to update. These are from ${savedDate}.`}
            action={retryAction}
          />
        )}
        {!isUnavailable && data?.isComplete === false && (
          <Banner icon={CloudAlert} title="Some details didn’t load." action={retryAction} />
        )}
        <DetailSections details={details} />
      </>
    );
  }
  if (isUnavailable && !cacheQuery.isLoading) {
    return (
      <MessageCard
        icon={WifiOff}
        tone="warning"
        title={UNAVAILABLE_TITLE}
        message={
          error
            ? getErrorMessage(error)
            : 'The address, opening hours and story of this place appear when you’re back online.'
        }>
        {retryAction && <Button {...retryAction} variant="tonal" size="compact" />}
      </MessageCard>
    );
  }
  return (
    <>
      <Skeleton height={96} />
      <Skeleton height={186} />
    </>
  );
}
