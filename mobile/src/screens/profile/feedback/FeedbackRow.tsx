import { format } from 'date-fns/format';
import Check from 'lucide-react-native/icons/check';
import Clock from 'lucide-react-native/icons/clock';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import { type ComponentProps, type ReactElement, useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '../../../components/AppText';
import { Button } from '../../../components/Button';
import { Chip } from '../../../components/Chip';
import { ConfirmDialog } from '../../../components/ConfirmDialog';
import { FieldError } from '../../../components/Field';
import type { FeedbackMessage, FeedbackStatus } from '../../../domain/feedback';
import { useRemoveFeedbackMutation, useRequeueFeedbackMutation } from '../../../store/feedbackApi';
import { getErrorMessage } from '../../../store/serviceError';
import { spacing } from '../../../theme';

const STATUS_CHIPS: Record<FeedbackStatus, ComponentProps<typeof Chip>> = {
  queued: { label: 'Queued', icon: Clock, tone: 'warning' },
  sent: { label: 'Sent', icon: Check, tone: 'accent' },
  failed: { label: 'Failed', icon: TriangleAlert, tone: 'danger' },
};

function FailedMessageActions({ messageId }: { messageId: string }): ReactElement {
  const [isConfirming, setIsConfirming] = useState(false);
  const [requeueFeedback, requeueing] = useRequeueFeedbackMutation();
  const [removeFeedback, removal] = useRemoveFeedbackMutation();
  return (
    <View style={styles.actions}>
      <Button
        label="Try again"
        variant="tonal"
        size="compact"
        onPress={() => requeueFeedback(messageId)}
      />
      <Button
        label="Discard"
        variant="secondary"
        size="compact"
        onPress={() => setIsConfirming(true)}
      />
      {requeueing.error && <FieldError message={getErrorMessage(requeueing.error)} />}
      <ConfirmDialog
        isVisible={isConfirming}
        isDestructive
        title="Discard this message?"
        message="It hasn’t reached us, and will be removed from this phone."
        confirmLabel="Discard message"
        error={removal.error && getErrorMessage(removal.error)}
        onConfirm={() => removeFeedback(messageId)}
        onCancel={() => setIsConfirming(false)}
      />
    </View>
  );
}

export function FeedbackRow({ message }: { message: FeedbackMessage }): ReactElement {
  return (
    <View style={styles.row}>
      <View style={styles.heading}>
        <AppText variant="mono" color="textMuted" style={styles.date}>
          {format(message.createdAt, 'd MMM yyyy · HH:mm')}
        </AppText>
        <Chip {...STATUS_CHIPS[message.status]} />
      </View>
      <AppText selectable numberOfLines={6}>
        {message.text}
      </AppText>
      {message.diagnostics !== null && (
        <AppText variant="footnote" color="textMuted">
          Diagnostics attached
        </AppText>
      )}
      {message.status === 'failed' && <FailedMessageActions messageId={message.id} />}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { gap: spacing.xs, paddingHorizontal: spacing.lg, paddingVertical: spacing.md },
  heading: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  date: { flex: 1 },
  actions: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm, marginTop: spacing.sm },
});
