import Share from 'lucide-react-native/icons/share';
import type { ReactElement } from 'react';

import { Button } from '../../components/Button';
import { IconButton } from '../../components/IconButton';
import { useIsCompactWidth } from '../../hooks/useIsCompactWidth';
import { useIsLargeText } from '../../hooks/useIsLargeText';

interface ExportButtonProps {
  isLoading?: boolean;
  onPress: () => void;
}

/** Drops its icon or its label where the header's title needs the room. */
export function ExportButton({ isLoading, onPress }: ExportButtonProps): ReactElement {
  const icon = useIsCompactWidth() ? undefined : Share;
  return useIsLargeText() ? (
    <IconButton
      label="Export"
      icon={Share}
      tone="primary"
      isDisabled={isLoading}
      onPress={onPress}
    />
  ) : (
    <Button label="Export" icon={icon} size="compact" isLoading={isLoading} onPress={onPress} />
  );
}
