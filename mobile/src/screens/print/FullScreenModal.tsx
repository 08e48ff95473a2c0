import X from 'lucide-react-native/icons/x';
import type { ReactElement, ReactNode } from 'react';
import { Modal, StyleSheet, View } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';

import { AppText } from '../../components/AppText';
import { IconButton } from '../../components/IconButton';
import { Screen } from '../../components/Screen';
import { Title } from '../../components/Title';
import { spacing } from '../../theme';

interface FullScreenModalProps {
  title: string;
  subtitle: string;
  footer?: ReactNode;
  onClose: () => void;
  children: ReactNode;
}

/** A step of an editor that needs the whole screen, and shares the editor's state. */
export function FullScreenModal(props: FullScreenModalProps): ReactElement {
  const { title, subtitle, footer, onClose, children } = props;
  const header = (
    <View style={styles.header}>
      <IconButton icon={X} label="Close" onPress={onClose} />
      <View style={styles.text}>
        <Title>{title}</Title>
        <AppText variant="mono" color="textMuted" numberOfLines={1}>
          {subtitle}
        </AppText>
      </View>
    </View>
  );
  return (
    <Modal
      aria-label={title}
      animationType="slide"
      statusBarTranslucent
      navigationBarTranslucent
      onRequestClose={onClose}>
      {/* On Android a modal is a separate window, outside the app's gesture root. */}
      <GestureHandlerRootView>
        <Screen header={header} footer={footer} isScrollable={false}>
          {children}
        </Screen>
      </GestureHandlerRootView>
    </Modal>
  );
}

const styles = StyleSheet.create({
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingVertical: spacing.md,
    paddingHorizontal: spacing.gutter,
  },
  text: { flex: 1 },
});
