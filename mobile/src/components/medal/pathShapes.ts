/** The picture on a medal is drawn in a square of this size, and cropped to a circle. */
export const FACE_SIZE = 64;
export const HORIZON_Y = 48;

export function drawRect(x: number, y: number, width: number, height: number): string {
  return `M${x} ${y}h${width}v${height}h${-width}Z`;
}

/** A rectangle whose top is a half circle. */
export function drawArch(x: number, y: number, width: number, height: number): string {
  const radius = width / 2;
  return `M${x} ${y + height}V${y + radius}a${radius} ${radius} 0 0 1 ${width} 0V${y + height}Z`;
}

export function drawCircle(centerX: number, centerY: number, radius: number): string {
  const arc = `a${radius} ${radius} 0 0 1`;
  return `M${centerX - radius} ${centerY}${arc} ${2 * radius} 0${arc} ${-2 * radius} 0Z`;
}

export function repeatShape(positions: number[], drawShape: (position: number) => string): string {
  return positions.map(drawShape).join('');
}
