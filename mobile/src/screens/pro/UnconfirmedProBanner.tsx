import CloudOff from 'lucide-react-native/icons/cloud-off';
import type { ReactElement } from 'react';

import { Banner } from '../../components/Banner';
import { PRO_CACHE_DAY_COUNT } from '../../domain/account/session';
import { useProStatus, useSession } from '../../hooks/useSession';

/** Tells a traveller whose Pro only needs confirming that no new code is needed. */
export function UnconfirmedProBanner(): ReactElement | null {
  const remedy = useSession().status === 'expired' ? 'Sign in again' : 'Go online';
  if (useProStatus() !== 'unconfirmed') {
    return null;
  }
  return (
    <Banner
      icon={CloudOff}
      title={`${remedy} to keep using Pro.`}
      message={`We haven’t been able to check it for ${PRO_CACHE_DAY_COUNT} days.`}
    />
  );
}
