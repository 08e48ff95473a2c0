import Mail from 'lucide-react-native/icons/mail';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { RouteIllustration } from '../../../components/RouteIllustration';
import { createPostcard } from '../../../domain/postcard/postcard';
import { layOutPostcard } from '../../../domain/postcard/postcardLayout';
import type { PrintPhoto } from '../../../domain/print/printPhoto';
import { shadows } from '../../../theme';
import { PagePreview } from '../preview/PagePreview';

const CARD_SCALE = 0.6;

/** Both sides of a postcard of the traveller's own photo, for the lock screen. */
export function PostcardIllustration({ photo }: { photo: PrintPhoto | undefined }): ReactElement {
  if (!photo) {
    return <RouteIllustration icon={Mail} />;
  }
  const message = 'Wish you were here!';
  const [front, back] = layOutPostcard({ ...createPostcard(photo), side: 'both', message });
  return (
    <>
      <PagePreview page={back} width={back.width * CARD_SCALE} style={styles.back} />
      <PagePreview page={front} width={front.width * CARD_SCALE} style={styles.front} />
    </>
  );
}

const styles = StyleSheet.create({
  back: {
    position: 'absolute',
    transform: [{ translateX: 22 }, { translateY: -48 }, { rotate: '7deg' }],
  },
  front: {
    boxShadow: shadows.floating,
    transform: [{ translateX: -18 }, { translateY: 38 }, { rotate: '-6deg' }],
  },
});
