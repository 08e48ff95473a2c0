import { skipToken } from '@reduxjs/toolkit/query';
import type { ReactElement } from 'react';
import { PixelRatio, View, type ViewStyle } from 'react-native';

import { AssetImage } from '../../../components/AssetImage';
import type { Size } from '../../../domain/map/plane';
import type { PhotoElement } from '../../../domain/print/printPage';
import { useGetStyledPreviewQuery } from '../../../store/printApi';
import { useTheme } from '../../../theme';

/** Two sizes only, so that a frame that changes while a caption is typed renders nothing again. */
const THUMBNAIL_SIDE_PIXELS = 360;
const PREVIEW_SIDE_PIXELS = 1080;
const MAX_ICON_SIZE = 22;

interface StyledPhotoProps {
  element: PhotoElement;
  frameStyle: ViewStyle & Size;
}

export function StyledPhoto({ element, frameStyle }: StyledPhotoProps): ReactElement {
  const { colors } = useTheme();
  const { photo, style } = element;
  const { uri, width, height } = photo;
  const longSide = Math.max(frameStyle.width, frameStyle.height);
  const isThumbnail = PixelRatio.getPixelSizeForLayoutSize(longSide) <= THUMBNAIL_SIDE_PIXELS;
  const maxSidePixels = isThumbnail ? THUMBNAIL_SIDE_PIXELS : PREVIEW_SIDE_PIXELS;
  const needsRendering = uri !== null && style !== 'normal';
  const { currentData: styledUri, isError } = useGetStyledPreviewQuery(
    needsRendering ? { source: { uri, width, height }, style, maxSidePixels } : skipToken,
  );

  if (needsRendering && styledUri === undefined && !isError) {
    return <View style={[frameStyle, { backgroundColor: colors.border }]} />;
  }
  return (
    <AssetImage
      uri={needsRendering ? (styledUri ?? null) : uri}
      placeholderIconSize={Math.min(MAX_ICON_SIZE, longSide / 4)}
      style={frameStyle}
    />
  );
}
