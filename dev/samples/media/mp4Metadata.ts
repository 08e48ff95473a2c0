import type { Position } from '../itineraries/visit';

interface Mp4Metadata {
  captureTime: Date;
  position?: Position;
  coverJpeg: Buffer;
}

const BOX_HEADER_BYTES = 8;
const CREATION_TIME_OFFSET = 12;
const MODIFICATION_TIME_OFFSET = 16;
const MP4_EPOCH_MILLISECONDS = Date.UTC(1904, 0, 1);
const ENGLISH_LANGUAGE_CODE = 0x15c7;
const JPEG_DATA_TYPE = 13;

/**
 * Writes the boxes directly because ExifTool needs Perl on the machine. `mp4` must end with its
 * `moov` box, which can then grow without moving any sample offset.
 */
export function addMp4Metadata(mp4: Buffer, metadata: Mp4Metadata): Buffer {
  const movieOffset = findBoxOffset(mp4, 'moov');
  const movieContent = Buffer.from(mp4.subarray(movieOffset + BOX_HEADER_BYTES));
  const headerOffset = findBoxOffset(movieContent, 'mvhd');
  const captureSeconds = (metadata.captureTime.getTime() - MP4_EPOCH_MILLISECONDS) / 1000;
  movieContent.writeUInt32BE(captureSeconds, headerOffset + CREATION_TIME_OFFSET);
  movieContent.writeUInt32BE(captureSeconds, headerOffset + MODIFICATION_TIME_OFFSET);

  const locationBoxes = metadata.position ? [createLocationBox(metadata.position)] : [];
  const userData = createBox('udta', ...locationBoxes, createCoverBox(metadata.coverJpeg));
  return Buffer.concat([mp4.subarray(0, movieOffset), createBox('moov', movieContent, userData)]);
}

function findBoxOffset(boxes: Buffer, type: string): number {
  for (let offset = 0; offset < boxes.length; offset += boxes.readUInt32BE(offset)) {
    if (boxes.toString('latin1', offset + 4, offset + BOX_HEADER_BYTES) === type) return offset;
  }
  throw new Error(`MP4 has no box of type ${type}`);
}

function createLocationBox({ lat, lon }: Position): Buffer {
  const iso6709 = `${formatIso6709Degrees(lat, 2)}${formatIso6709Degrees(lon, 3)}/`;
  const lengthAndLanguage = encodeUint32((iso6709.length << 16) | ENGLISH_LANGUAGE_CODE);
  return createBox('©xyz', lengthAndLanguage, Buffer.from(iso6709));
}

function formatIso6709Degrees(angle: number, minimumIntegerDigits: number): string {
  return angle.toLocaleString('en', {
    signDisplay: 'always',
    minimumIntegerDigits,
    minimumFractionDigits: 4,
  });
}

function createCoverBox(coverJpeg: Buffer): Buffer {
  const handler = createBox('hdlr', Buffer.alloc(8), Buffer.from('mdirappl'), Buffer.alloc(9));
  const data = createBox('data', encodeUint32(JPEG_DATA_TYPE), encodeUint32(0), coverJpeg);
  return createBox('meta', encodeUint32(0), handler, createBox('ilst', createBox('covr', data)));
}

function createBox(type: string, ...children: Buffer[]): Buffer {
  const content = Buffer.concat(children);
  const size = encodeUint32(BOX_HEADER_BYTES + content.length);
  return Buffer.concat([size, Buffer.from(type, 'latin1'), content]);
}

function encodeUint32(value: number): Buffer {
  const bytes = Buffer.alloc(4);
  bytes.writeUInt32BE(value);
  return bytes;
}
