import { execFileSync } from 'node:child_process';

import sharp from 'sharp';

import type { Frame } from '../../mobile/src/domain/print/printPage';

const MAX_OUTPUT_BYTES = 64 * 1024 * 1024;

export interface PdfInfo {
  pageCount: number;
  /** Such as `595.28 x 841.89 pts (A4)`. */
  pageSize: string;
  /** Left, bottom, right and top of the first page, in points. */
  trimBox: number[];
}

export interface PdfImage {
  pageNumber: number;
  width: number;
  height: number;
  pixelsPerInch: { x: number; y: number };
}

export interface Color {
  red: number;
  green: number;
  blue: number;
}

/** Runs one of Poppler's tools, which reads the PDF from stdin for the argument `-`. */
function runPoppler(tool: string, toolArguments: (string | number)[], pdf: Uint8Array): Buffer {
  return execFileSync(tool, toolArguments.map(String), { input: pdf, maxBuffer: MAX_OUTPUT_BYTES });
}

export function readPdfInfo(pdf: Uint8Array): PdfInfo {
  const output = runPoppler('pdfinfo', ['-box', '-'], pdf).toString();
  const readField = (name: string): string =>
    new RegExp(`^${name}: +(.*)$`, 'm').exec(output)?.[1] ?? '';
  return {
    pageCount: Number(readField('Pages')),
    pageSize: readField('Page size'),
    trimBox: readField('TrimBox').split(/ +/).map(Number),
  };
}

export function readPdfText(pdf: Uint8Array, pageNumber: number): string {
  return runPoppler('pdftotext', ['-f', pageNumber, '-l', pageNumber, '-', '-'], pdf).toString();
}

export function listPdfImages(pdf: Uint8Array): PdfImage[] {
  const lines = runPoppler('pdfimages', ['-list', '-'], pdf).toString().split('\n');
  return lines
    .map(line => line.trim().split(/ +/))
    .filter(columns => columns[2] === 'image')
    .map(columns => columns.map(Number))
    .map(values => ({
      pageNumber: values[0],
      width: values[3],
      height: values[4],
      pixelsPerInch: { x: values[12], y: values[13] },
    }));
}

/** Rasterizes `region`, which is in points from the top left corner, and averages its pixels. */
export async function readMeanColor(
  pdf: Uint8Array,
  pageNumber: number,
  { x, y, width, height }: Frame,
): Promise<Color> {
  const pageArguments = ['-f', pageNumber, '-l', pageNumber, '-r', 72];
  const cropArguments = ['-x', x, '-y', y, '-W', width, '-H', height];
  const png = runPoppler('pdftoppm', [...pageArguments, ...cropArguments, '-png', '-'], pdf);
  const [red, green, blue] = (await sharp(png).stats()).channels.map(channel => channel.mean);
  return { red, green, blue };
}
