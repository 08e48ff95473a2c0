import type { ReactElement } from 'react';

import { usePhoneSettings } from '../phoneSettings';

const INACTIVE_OPACITY = 0.25;

export function StatusBar({ height }: { height: number }): ReactElement {
  const { isOffline, hasWifi } = usePhoneSettings();
  return (
    <div className="status-bar" style={{ height }} aria-hidden>
      <span>9:41</span>
      <svg viewBox="0 0 74 14" fill="none" stroke="currentColor" strokeLinecap="round">
        <path
          d="M2 11.5v-1.5M6.5 11.5v-4M11 11.5v-6.5M15.5 11.5v-9"
          strokeWidth={3}
          opacity={isOffline ? INACTIVE_OPACITY : 1}
        />
        <path
          d="M25 5a10.5 10.5 0 0 1 14 0M28 8.5a6 6 0 0 1 8 0M31.5 11.8h1"
          strokeWidth={2.2}
          opacity={hasWifi ? 1 : INACTIVE_OPACITY}
        />
        <rect x={46.5} y={1} width={24} height={12} rx={3.8} opacity={0.45} />
        <rect x={49} y={3.5} width={19} height={7} rx={1.6} fill="currentColor" />
        <path d="M72.5 5.5v3" strokeWidth={1.5} opacity={0.45} />
      </svg>
    </div>
  );
}
