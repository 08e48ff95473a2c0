import { fonts } from '../../theme/fonts';
import { printColors } from '../../theme/printColors';
import { A5, convertMillimeters, getInsetFrame } from '../print/paper';
import type { TextStyle } from '../print/textBlock';

export const CONTENT_FRAME = getInsetFrame(A5, convertMillimeters(10));

export const TITLE_STYLE: TextStyle = {
  fontFamily: fonts.bold,
  fontSize: 38,
  leading: 1.08,
  tracking: -0.03,
  color: printColors.text,
  fullStopColor: printColors.accent,
};

export const SUBTITLE_STYLE: TextStyle = {
  fontFamily: fonts.mono,
  fontSize: 10,
  color: printColors.mutedText,
};

export const HEADING_STYLE: TextStyle = {
  fontFamily: fonts.mono,
  fontSize: 8,
  color: printColors.accent,
};

export const PAGE_NUMBER_STYLE: TextStyle = {
  ...HEADING_STYLE,
  color: printColors.mutedText,
  align: 'right',
};

export const CAPTION_STYLE: TextStyle = {
  fontFamily: fonts.semiBold,
  fontSize: 16,
  tracking: -0.015,
  color: printColors.text,
};

/** For a caption that is a paragraph rather than a headline. */
export const LONG_CAPTION_STYLE: TextStyle = {
  fontFamily: fonts.regular,
  fontSize: 11.5,
  leading: 1.35,
  color: printColors.text,
};
