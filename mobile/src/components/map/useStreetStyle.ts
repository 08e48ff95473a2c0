import { useEffect, useState } from 'react';

import { useAppConfig } from '../../hooks/useAppConfig';
import { useTheme } from '../../theme';

interface StreetStyle {
  /** Is undefined when no style is configured or reachable. */
  streetStyleUrl: string | undefined;
  onLoadError: () => void;
}

export function useStreetStyle(isOnline: boolean): StreetStyle {
  const { mapStyleUrl, mapStyleDarkUrl } = useAppConfig();
  const { scheme } = useTheme();
  const [failedUrl, setFailedUrl] = useState<string>();
  const url = scheme === 'dark' && mapStyleDarkUrl ? mapStyleDarkUrl : mapStyleUrl;

  // A style that failed is tried again after the connection has changed.
  useEffect(() => setFailedUrl(undefined), [isOnline]);

  return {
    streetStyleUrl: isOnline && url && url !== failedUrl ? url : undefined,
    onLoadError: () => setFailedUrl(url),
  };
}
