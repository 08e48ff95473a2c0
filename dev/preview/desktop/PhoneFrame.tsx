import './phoneFrame.css';

import { type ReactElement, useEffect, useRef, useSyncExternalStore } from 'react';

import { usePhoneSettings } from '../phoneSettings';
import { SCREEN_SIZES } from '../screenSizes';
import { StatusBar } from './StatusBar';

/** The bezel and the space around it. */
const FRAME_MARGIN_PIXELS = 64;
const URL_POLL_INTERVAL_MS = 250;
const initialUrl = window.location.href;

function subscribeToResize(listener: () => void): () => void {
  window.addEventListener('resize', listener);
  return () => window.removeEventListener('resize', listener);
}

/** The app runs in an iframe, so that its modals and window dimensions are those of the phone. */
export function PhoneFrame(): ReactElement {
  const { screenSize } = usePhoneSettings();
  const { width, height, insets } = SCREEN_SIZES[screenSize];
  const windowHeight = useSyncExternalStore(subscribeToResize, () => window.innerHeight);
  const scale = Math.min(1, windowHeight / (height + FRAME_MARGIN_PIXELS));
  const iframeRef = useRef<HTMLIFrameElement>(null);

  // The address bar follows the app, so a reload returns to its screen. `pushState` has no event.
  useEffect(() => {
    const timer = setInterval(() => {
      const url = iframeRef.current?.contentDocument?.URL;
      if (url?.startsWith(window.location.origin) && url !== window.location.href) {
        window.history.replaceState(null, '', url);
      }
    }, URL_POLL_INTERVAL_MS);
    return () => clearInterval(timer);
  }, []);

  return (
    <div className={`phone-frame ${screenSize}`} style={{ scale: String(scale) }}>
      <iframe ref={iframeRef} title="Wayprint" src={initialUrl} width={width} height={height} />
      <StatusBar height={insets.top} />
      {insets.bottom > 0 && (
        <>
          <div className="camera-cutout" style={{ top: insets.top / 2 }} />
          <div className="home-indicator" />
        </>
      )}
    </div>
  );
}
