import type { ReactElement, ReactNode } from 'react';

import { isScanBlocked } from '../platform/photoLibrary';
import { useGetPhotoPermissionQuery } from '../store/photoLibraryApi';
import { PhotoAccessState } from './PhotoAccessState';
import { QueryFallback } from './QueryFallback';
import { Screen } from './Screen';

interface PhotoAccessGateProps {
  header: ReactNode;
  children: ReactElement;
}

/** Renders its child screen once the library can be scanned, and asks for access until then. */
export function PhotoAccessGate({ header, children }: PhotoAccessGateProps): ReactElement {
  const permissionQuery = useGetPhotoPermissionQuery();
  const permission = permissionQuery.data;
  if (permission && !isScanBlocked(permission)) {
    return children;
  }
  return (
    <Screen header={header}>
      {permission ? (
        <PhotoAccessState permission={permission} />
      ) : (
        <QueryFallback query={permissionQuery} skeletonHeights={[72, 72]} />
      )}
    </Screen>
  );
}
