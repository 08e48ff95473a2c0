import type { FontFamily } from '../../theme/fonts';
import type { Point, Size } from '../map/plane';
import type { PhotoStyle } from '../records';
import type { PhotoImage } from './printPhoto';

/** In points, from the top left corner of the trimmed page. */
export interface Frame extends Point, Size {}

export interface PhotoElement {
  kind: 'photo';
  frame: Frame;
  photo: PhotoImage;
  /** Names the photo for the traveller. */
  description: string;
  style: PhotoStyle;
}

export interface TextAppearance {
  fontFamily: FontFamily;
  fontSize: number;
  color: string;
  /** Letter spacing, in em. */
  tracking?: number;
  align?: 'left' | 'center' | 'right';
  /** Appends a full stop in this color. */
  fullStopColor?: string;
  haloColor?: string;
}

/** One line of text, centered vertically in its frame. */
export interface TextElement extends TextAppearance {
  kind: 'text';
  frame: Frame;
  text: string;
}

export interface Shape {
  /** SVG path data, relative to the frame of its drawing. */
  path: string;
  color: string;
  /** Without it the path is filled. */
  strokeWidth?: number;
  dash?: [length: number, gap: number];
  opacity?: number;
}

export interface DrawingElement {
  kind: 'drawing';
  frame: Frame;
  shapes: Shape[];
  /** The part of the shapes that fills `frame`, as in SVG. It has the frame's aspect ratio. */
  viewBox?: Frame;
}

export interface GradientElement {
  kind: 'gradient';
  frame: Frame;
  color: string;
  /** Evenly spaced from the top to the bottom. */
  opacities: number[];
}

export type PageElement = PhotoElement | TextElement | DrawingElement | GradientElement;

/** A finished layout. The preview and the PDF both draw its elements in order, and decide nothing. */
export interface PrintPage extends Size {
  elements: PageElement[];
}

export interface Placement extends Point {
  page: PrintPage;
  /** Turns the page a quarter clockwise. `x` and `y` remain its top left corner on the sheet. */
  isRotated?: boolean;
}

/** One page of a PDF. */
export interface Sheet extends Size {
  /** Extends the sheet on every side, to be trimmed off after printing. */
  bleed: number;
  placements: Placement[];
}

export function getViewBox({ frame, viewBox }: DrawingElement): Frame {
  return viewBox ?? { ...frame, x: 0, y: 0 };
}

export function getPhotoElements(page: PrintPage): PhotoElement[] {
  return page.elements.filter(element => element.kind === 'photo');
}
