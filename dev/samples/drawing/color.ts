type Channels = number[];

/** Parses #rrggbb or #rrggbbaa into red, green, blue and alpha, each 0…255. */
function parseColor(color: string): Channels {
  const value = parseInt(color.slice(1).padEnd(8, 'f'), 16);
  return [value >>> 24, (value >>> 16) & 255, (value >>> 8) & 255, value & 255];
}

function formatColor([red, green, blue, alpha]: Channels): string {
  const value = ((red << 24) | (green << 16) | (blue << 8) | alpha) >>> 0;
  return `#${value.toString(16).padStart(8, '0')}`;
}

/** Moves `color` toward `target` by `ratio` and keeps the alpha of `color`. */
export function mixColors(color: string, target: string, ratio: number): string {
  const channels = parseColor(color);
  const targetChannels = parseColor(target).with(3, channels[3]);
  return formatColor(
    channels.map((value, index) => value + (targetChannels[index] - value) * ratio),
  );
}

export function setOpacity(color: string, opacity: number): string {
  return formatColor(parseColor(color).with(3, opacity * 255));
}

export function darkenColor(color: string, ratio: number): string {
  return mixColors(color, '#241c38', ratio);
}

export function lightenColor(color: string, ratio: number): string {
  return mixColors(color, '#fff8e0', ratio);
}

/** Multiplies `color` by a tint between `shadowTint` and `highlightTint`, chosen by its brightness. */
export function tintColor(color: string, shadowTint: string, highlightTint: string): string {
  const channels = parseColor(color);
  const brightness = Math.max(channels[0], channels[1], channels[2]) / 255;
  const tint = parseColor(mixColors(shadowTint, highlightTint, brightness ** 1.3));
  return formatColor(channels.map((value, index) => (value * tint[index]) / 255));
}
