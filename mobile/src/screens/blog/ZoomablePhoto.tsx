import { type ReactElement, useEffect, useRef } from 'react';
import { Image, StyleSheet, View } from 'react-native';
import { fitContainer, ResumableZoom, type ResumableZoomRefType } from 'react-native-zoom-toolkit';

import type { Size } from '../../domain/map/plane';

const MAX_SCALE = 4;
const BUTTON_SCALE = 2.5;
/** A pinch that ends below this scale counts as zoomed out. */
const MIN_ZOOMED_SCALE = 1.05;
/** Phones decode a photo at the size of its view, so a zoomed one gets a larger view on top. */
const DETAIL_FACTOR = 2;

interface ZoomablePhotoProps {
  uri: string;
  label: string;
  pixelSize: Size;
  frame: Size;
  isZoomed: boolean;
  onZoomChange: (isZoomed: boolean) => void;
  onError: () => void;
}

/** A photo library reports a size of 0 for a file that it has not measured. */
function fitPhoto(pixelSize: Size, frame: Size): Size {
  const { width, height } = pixelSize.width > 0 && pixelSize.height > 0 ? pixelSize : frame;
  return fitContainer(width / height, frame);
}

function getScale(zoom: ResumableZoomRefType | null): number {
  return zoom?.getState().scale ?? 1;
}

export function ZoomablePhoto(props: ZoomablePhotoProps): ReactElement {
  const { uri, label, pixelSize, frame, isZoomed, onZoomChange, onError } = props;
  const zoomRef = useRef<ResumableZoomRefType>(null);
  const size = fitPhoto(pixelSize, frame);
  const detailSize = { width: size.width * DETAIL_FACTOR, height: size.height * DETAIL_FACTOR };
  const imageProps = {
    source: { uri },
    resizeMode: 'contain',
    resizeMethod: 'resize',
    accessibilityIgnoresInvertColors: true,
  } as const;

  useEffect(() => {
    if (!isZoomed) {
      zoomRef.current?.reset();
    } else if (getScale(zoomRef.current) < MIN_ZOOMED_SCALE) {
      zoomRef.current?.zoom(BUTTON_SCALE);
    }
  }, [isZoomed]);

  return (
    <ResumableZoom
      ref={zoomRef}
      extendGestures
      maxScale={MAX_SCALE}
      panEnabled={isZoomed}
      onGestureEnd={() => onZoomChange(getScale(zoomRef.current) >= MIN_ZOOMED_SCALE)}>
      <View accessible role="img" aria-label={label} style={[styles.photo, size]}>
        <Image {...imageProps} onError={onError} style={size} />
        {isZoomed && <Image {...imageProps} style={[styles.detail, detailSize]} />}
      </View>
    </ResumableZoom>
  );
}

const styles = StyleSheet.create({
  photo: { alignItems: 'center', justifyContent: 'center' },
  detail: { position: 'absolute', transform: [{ scale: 1 / DETAIL_FACTOR }] },
});
