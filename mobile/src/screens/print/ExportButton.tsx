import Share from 'lucide-react-native/icons/share';
import type { ReactElement } from 'react';
import { useWindowDimensions } from 'react-native';

import { Button } from '../../components/Button';

/** On a narrower phone, the icon would push the header's title onto two lines. */
const MIN_WINDOW_WIDTH_FOR_ICON = 350;

interface ExportButtonProps {
  isLoading?: boolean;
  onPress: () => void;
}

export function ExportButton(props: ExportButtonProps): ReactElement {
  const hasIcon = useWindowDimensions().width >= MIN_WINDOW_WIDTH_FOR_ICON;
  return <Button label="Export" size="compact" icon={hasIcon ? Share : undefined} {...props} />;
}
