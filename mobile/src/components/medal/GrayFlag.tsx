import type { ReactElement } from 'react';
import { SvgXml } from 'react-native-svg';

import { useFlagXml } from '../../hooks/useFlagXml';

const HEX_COLOR = /#([\da-f]{6}|[\da-f]{3})\b/g;

function convertToGray(hexDigits: string): string {
  const sixDigits = hexDigits.length === 3 ? hexDigits.replace(/./g, '$&$&') : hexDigits;
  const [red, green, blue] = [0, 2, 4].map(index =>
    parseInt(sixDigits.slice(index, index + 2), 16),
  );
  const luma = Math.round(0.3 * red + 0.59 * green + 0.11 * blue);
  return `rgb(${luma},${luma},${luma})`;
}

interface GrayFlagProps {
  countryCode: string;
  size: number;
}

/** Rewrites the colors, since iOS has no grayscale style and an SVG filter is too slow for a list. */
export function GrayFlag({ countryCode, size }: GrayFlagProps): ReactElement | null {
  const xml = useFlagXml(countryCode);
  if (xml === undefined) {
    return null;
  }
  const grayXml = xml.replace(HEX_COLOR, (_, hexDigits: string) => convertToGray(hexDigits));
  return <SvgXml xml={grayXml} width={size} height={size} opacity={0.4} />;
}
