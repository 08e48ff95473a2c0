import { useMemo, useState } from 'react';

import type { Camera } from '../../domain/map/camera';
import type { Size } from '../../domain/map/plane';
import { createViewport, type Viewport } from '../../domain/map/viewport';

interface MapViewport {
  viewport: Viewport;
  onRegionChange: (region: Camera) => void;
}

/**
 * The viewport for which markers and labels are laid out: where the map last came to rest. A camera
 * that zooms out takes effect at once, so that markers merge before they would pile up.
 */
export function useMapViewport(camera: Camera, { width, height }: Size): MapViewport {
  const [region, setRegion] = useState(camera);
  const [previousCamera, setPreviousCamera] = useState(camera);
  if (camera !== previousCamera) {
    setPreviousCamera(camera);
    if (camera.zoom < region.zoom) {
      setRegion(camera);
    }
  }
  const viewport = useMemo(
    () => createViewport(region, { width, height }),
    [region, width, height],
  );
  return { viewport, onRegionChange: setRegion };
}
