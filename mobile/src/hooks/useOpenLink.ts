import { Linking } from 'react-native';

import { useSnackbar } from '../components/Snackbar';
import { isAllowedUrl } from '../domain/placeCard/links';

/** The returned function opens a website or the dialer, and reports a failure in a snackbar. */
export function useOpenLink(): (url: string) => void {
  const showSnackbar = useSnackbar();

  function reportFailure(): void {
    showSnackbar({ text: 'We couldn’t open that link.' });
  }

  return url => {
    if (isAllowedUrl(url)) {
      Linking.openURL(url).catch(reportFailure);
    } else {
      reportFailure();
    }
  };
}
