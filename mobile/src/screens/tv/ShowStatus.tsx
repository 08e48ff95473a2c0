import type { ReactElement } from 'react';
import { View } from 'react-native';

import { AppText } from '../../components/AppText';
import { formatNumber } from '../../domain/format';
import type { Timestamp } from '../../domain/time';
import { formatTimeLeft, type ShowContents } from '../../domain/tv/showContents';
import { useCurrentMinute } from '../../hooks/useCurrentMinute';

interface ShowStatusProps {
  endsAt: Timestamp;
  contents: ShowContents;
}

export function ShowStatus({ endsAt, contents }: ShowStatusProps): ReactElement {
  const now = useCurrentMinute();
  const { readyCount, pendingCount } = contents;
  return (
    <View>
      <AppText variant="mono" color="textMuted" align="center">
        Ends when you leave this screen, or in {formatTimeLeft(endsAt - now)}.
      </AppText>
      {pendingCount > 0 && (
        <AppText variant="mono" color="textMuted" align="center">
          Preparing as it plays: {formatNumber(readyCount)} of{' '}
          {formatNumber(readyCount + pendingCount)}.
        </AppText>
      )}
    </View>
  );
}
