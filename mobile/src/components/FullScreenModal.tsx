import type { ReactElement, ReactNode } from 'react';
import { Modal } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';

import { Screen } from './Screen';
import { ScreenHeader } from './ScreenHeader';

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
    <ScreenHeader variant="modal" title={title} subtitle={subtitle} onClose={onClose} />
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
