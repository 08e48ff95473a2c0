import { type ReactElement, type ReactNode, useId } from 'react';

import { usePhoneSettings } from '../phoneSettings';

const INACTIVE_OPACITY = 0.25;

/** `children` mask a filter that is black over a light background and white over a dark one. */
function ContrastingShape({
  width,
  children,
}: {
  width: number;
  children: ReactNode;
}): ReactElement {
  const maskId = useId();
  return (
    <div className="contrasting-shape" style={{ width, mask: `url(#${maskId})` }}>
      <svg width={0} height={0}>
        <mask id={maskId}>{children}</mask>
      </svg>
    </div>
  );
}

export function StatusBar({ height }: { height: number }): ReactElement {
  const { isOffline, hasWifi } = usePhoneSettings();
  return (
    <div className="status-bar" style={{ height }} aria-hidden>
      <ContrastingShape width={34}>
        <text y={12.5} fill="white">
          9:41
        </text>
      </ContrastingShape>
      <ContrastingShape width={74}>
        <g fill="none" stroke="white" strokeLinecap="round">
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
          <rect x={49} y={3.5} width={19} height={7} rx={1.6} fill="white" />
          <path d="M72.5 5.5v3" strokeWidth={1.5} opacity={0.45} />
        </g>
      </ContrastingShape>
    </div>
  );
}
