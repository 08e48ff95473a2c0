import { type ReactElement, useId } from 'react';
import { Text, type TextStyle } from 'react-native';
import Svg, { Defs, LinearGradient, Path, Rect, Stop } from 'react-native-svg';

import type { Size } from '../../../domain/map/plane';
import {
  type DrawingElement,
  type Frame,
  getViewBox,
  type GradientElement,
  type PageElement,
  type TextElement,
} from '../../../domain/print/printPage';
import { alignInFrame } from '../../../domain/print/textBlock';
import { StyledPhoto } from './StyledPhoto';

/** Phones clip glyphs to a line box that is tighter than this. */
const LINE_BOX_HEIGHT_EM = 1.6;
/** Android rounds a font size up to a whole pixel, which must not truncate a full line. */
const LINE_BOX_WIDTH_RATIO = 1.3;

interface ElementProps<Element> {
  element: Element;
  /** Screen points per page point. */
  scale: number;
}

type FrameStyle = Size & { position: 'absolute'; left: number; top: number };

export function getFrameStyle({ x, y, width, height }: Frame, scale: number): FrameStyle {
  return {
    position: 'absolute',
    left: x * scale,
    top: y * scale,
    width: width * scale,
    height: height * scale,
  };
}

function TextPreview({ element, scale }: ElementProps<TextElement>): ReactElement {
  const { frame, fontFamily, fontSize, color, tracking = 0, haloColor, fullStopColor } = element;
  const width = frame.width * LINE_BOX_WIDTH_RATIO;
  const height = fontSize * LINE_BOX_HEIGHT_EM;
  const style: TextStyle = {
    ...getFrameStyle(alignInFrame(element, { width, height }), scale),
    maxWidth: width * scale,
    fontFamily,
    fontSize: fontSize * scale,
    lineHeight: height * scale,
    letterSpacing: tracking * fontSize * scale,
    color,
    textAlign: element.align ?? 'left',
    // iOS draws no text shadow without an offset.
    ...(haloColor && {
      textShadowColor: haloColor,
      textShadowOffset: { width: 0, height: 0 },
      textShadowRadius: 2 * scale,
    }),
  };
  return (
    <Text allowFontScaling={false} numberOfLines={1} style={style}>
      {element.text}
      {fullStopColor !== undefined && <Text style={{ color: fullStopColor }}>.</Text>}
    </Text>
  );
}

function DrawingPreview({ element, scale }: ElementProps<DrawingElement>): ReactElement {
  const { frame, shapes } = element;
  const { x, y, width, height } = getViewBox(element);
  const viewBox = `${x} ${y} ${width} ${height}`;
  return (
    <Svg viewBox={viewBox} style={getFrameStyle(frame, scale)}>
      {shapes.map(({ path, color, strokeWidth, dash, opacity }, index) => (
        <Path
          key={index}
          d={path}
          fill={strokeWidth === undefined ? color : 'none'}
          stroke={strokeWidth === undefined ? 'none' : color}
          strokeWidth={strokeWidth}
          strokeDasharray={dash}
          strokeLinecap="round"
          strokeLinejoin="round"
          opacity={opacity}
        />
      ))}
    </Svg>
  );
}

function GradientPreview({ element, scale }: ElementProps<GradientElement>): ReactElement {
  const { frame, color, opacities } = element;
  const gradientId = useId();
  return (
    <Svg style={getFrameStyle(frame, scale)}>
      <Defs>
        <LinearGradient id={gradientId} x1="0" y1="0" x2="0" y2="1">
          {opacities.map((opacity, index) => (
            <Stop
              key={index}
              offset={index / (opacities.length - 1)}
              stopColor={color}
              stopOpacity={opacity}
            />
          ))}
        </LinearGradient>
      </Defs>
      <Rect width="100%" height="100%" fill={`url(#${gradientId})`} />
    </Svg>
  );
}

export function ElementPreview({ element, scale }: ElementProps<PageElement>): ReactElement {
  switch (element.kind) {
    case 'photo':
      return <StyledPhoto element={element} frameStyle={getFrameStyle(element.frame, scale)} />;
    case 'text':
      return <TextPreview element={element} scale={scale} />;
    case 'drawing':
      return <DrawingPreview element={element} scale={scale} />;
    case 'gradient':
      return <GradientPreview element={element} scale={scale} />;
  }
}
