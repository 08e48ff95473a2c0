export type Bounds = [x: number, y: number, width: number, height: number];

/**
 * Every scene fills these bounds. It keeps its subject within x -250…250 and y 90…510, which
 * survives each framing and a centre crop to a square.
 */
export const SCENE_BOUNDS: Bounds = [-450, -100, 900, 760];

export const FRAMINGS = {
  wide: [-450, 0, 900, 600],
  left: [-430, 30, 780, 520],
  right: [-350, 30, 780, 520],
  close: [-330, 70, 660, 440],
  portrait: [-250, -90, 500, 750],
  portraitClose: [-210, -20, 420, 630],
} satisfies Record<string, Bounds>;

export type FramingName = keyof typeof FRAMINGS;
