import { skipToken } from '@reduxjs/toolkit/query';
import type { ReactElement } from 'react';

import { isScanBlocked, PhotoAccessState } from '../../../components/PhotoAccessState';
import { QueryFallback } from '../../../components/QueryFallback';
import { Screen } from '../../../components/Screen';
import { ScreenHeader } from '../../../components/ScreenHeader';
import { useGetPhotoPermissionQuery } from '../../../store/photoLibraryApi';
import { useGetSuggestedDatesQuery } from '../../../store/tripsApi';
import { NewTripForm } from './NewTripForm';

export function NewTripScreen(): ReactElement {
  const permissionQuery = useGetPhotoPermissionQuery();
  const permission = permissionQuery.data;
  const canScan = permission !== undefined && !isScanBlocked(permission);
  const datesQuery = useGetSuggestedDatesQuery(canScan ? undefined : skipToken);
  const header = <ScreenHeader variant="modal" title="New trip" />;

  if (permission && !canScan) {
    return (
      <Screen header={header}>
        <PhotoAccessState permission={permission} />
      </Screen>
    );
  }
  if (!datesQuery.data) {
    return (
      <Screen header={header}>
        <QueryFallback
          query={canScan ? datesQuery : permissionQuery}
          skeletonHeights={[72, 72, 340]}
        />
      </Screen>
    );
  }
  return <NewTripForm header={header} initialDates={datesQuery.data} />;
}
