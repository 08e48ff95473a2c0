import { deburr } from 'es-toolkit';
import type { ReactElement } from 'react';
import { Path } from 'react-native-svg';

import { parseCityKey } from '../../domain/awards/awardKeys';
import { fonts, useTheme } from '../../theme';
import { facePalettes, lockedFacePalettes } from '../../theme/medalColors';
import { SvgText } from '../SvgText';
import { FaceScene } from './FaceScene';
import { FACE_SIZE, HORIZON_Y } from './pathShapes';
import { createSkyline } from './skyline';

interface CityFaceProps {
  cityKey: string;
  size: number;
  isLocked: boolean;
}

function abbreviateCity(city: string): string {
  return deburr(city)
    .toUpperCase()
    .replace(/[^A-Z]/g, '')
    .slice(0, 3);
}

export function CityFace({ cityKey, size, isLocked }: CityFaceProps): ReactElement {
  const { scheme } = useTheme();
  const skyline = createSkyline(cityKey);
  const palette = isLocked ? lockedFacePalettes[scheme] : facePalettes[skyline.palette];
  return (
    <FaceScene size={size} palette={palette}>
      <Path d={skyline.sunPath} fill={palette.light} />
      <Path d={skyline.backPath} fill={palette.dark} fillOpacity={0.35} />
      <Path d={skyline.frontPath} fill={palette.dark} />
      <Path d={skyline.windowPath} fill={palette.light} />
      <SvgText
        x={FACE_SIZE / 2}
        y={HORIZON_Y + 9.5}
        textAnchor="middle"
        fontFamily={fonts.bold}
        fontSize={10}
        fill={palette.light}>
        {abbreviateCity(parseCityKey(cityKey).city)}
      </SvgText>
    </FaceScene>
  );
}
