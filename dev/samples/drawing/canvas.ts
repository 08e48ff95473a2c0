import { mixColors, tintColor } from './color';
import type { Bounds } from './framings';
import type { Light } from './lights';
import { createRandom, type Random } from './random';

/** A colour, the stops of a top-to-bottom gradient, or the stops of another gradient. */
export type Paint = string | string[] | { horizontal: string[] } | { radial: string[] };

export interface Placement {
  x?: number;
  y?: number;
  scale?: number;
  scaleY?: number;
  rotation?: number;
  isMirrored?: boolean;
}

interface Shading {
  /** How far colours fade into the atmosphere, 0…1. */
  haze: number;
  /**
   * `floodlit` shapes stay bright after dark, `translucent` ones (water, ice) take half of the
   * light's tint, and `emissive` ones take none.
   */
  lighting: 'ambient' | 'floodlit' | 'translucent' | 'emissive';
}

interface GroupOptions extends Placement, Partial<Shading> {
  skewY?: number;
  clipPath?: string;
}

interface CanvasOptions {
  light: Light;
  seed: number;
  /** 1…12, for the scenes that change with the season. */
  month: number;
  /** Position in the animation loop, 0…1. */
  animationPhase: number;
}

const FLOODLIGHT_SHADOW_TINT = '#74548c';
const FLOODLIGHT_HIGHLIGHT_TINT = '#ffe2a8';

/** Builds an SVG document. Scenes pass daylight colours, and the canvas grades them for `light`. */
export class Canvas {
  readonly light: Light;
  readonly random: Random;
  readonly month: number;
  readonly animationPhase: number;
  private readonly elements: string[] = [];
  private readonly definitions: string[] = [];
  private readonly definitionIds = new Map<string, string>();
  private shading: Shading = { haze: 0, lighting: 'ambient' };

  constructor({ light, seed, month, animationPhase }: CanvasOptions) {
    this.light = light;
    this.random = createRandom(seed);
    this.month = month;
    this.animationPhase = animationPhase;
  }

  fillPath(path: string, paint: Paint): void {
    this.elements.push(`<path d="${path}" fill="${this.resolvePaint(paint)}"/>`);
  }

  fillRect(x: number, y: number, width: number, height: number, paint: Paint): void {
    this.fillPath(`M${x} ${y}h${width}v${height}h${-width}Z`, paint);
  }

  fillEllipse(x: number, y: number, radiusX: number, radiusY: number, paint: Paint): void {
    const fill = this.resolvePaint(paint);
    this.elements.push(
      `<ellipse cx="${x}" cy="${y}" rx="${radiusX}" ry="${radiusY}" fill="${fill}"/>`,
    );
  }

  strokePath(path: string, paint: Paint, width: number): void {
    const stroke = `stroke="${this.resolvePaint(paint)}" stroke-width="${width}"`;
    this.elements.push(`<path d="${path}" fill="none" ${stroke} stroke-linejoin="bevel"/>`);
  }

  drawGroup(options: GroupOptions, drawContent: () => void): void {
    const { x = 0, y = 0, scale = 1, scaleY = scale, rotation = 0, skewY = 0, clipPath } = options;
    const scaleX = options.isMirrored ? -scale : scale;
    const transform = `translate(${x} ${y}) rotate(${rotation}) skewY(${skewY}) scale(${scaleX} ${scaleY})`;
    const clip = clipPath ? this.addDefinition('clipPath', '', `<path d="${clipPath}"/>`) : 'none';
    const outerShading = this.shading;
    const { haze = outerShading.haze, lighting = outerShading.lighting } = options;

    this.shading = { haze, lighting };
    this.elements.push(`<g transform="${transform}" clip-path="${clip}">`);
    drawContent();
    this.elements.push('</g>');
    this.shading = outerShading;
  }

  /** Runs `drawContent` and returns a function that draws the identical shapes again. */
  recordShapes(drawContent: () => void): () => void {
    const startIndex = this.elements.length;
    drawContent();
    const markup = this.elements.slice(startIndex).join('');
    return () => this.elements.push(markup);
  }

  toSvg(viewBox: Bounds, longEdgePixels: number): string {
    const [, , width, height] = viewBox;
    const scale = longEdgePixels / Math.max(width, height);
    const size = `width="${Math.round(width * scale)}" height="${Math.round(height * scale)}"`;
    const content = `<defs>${this.definitions.join('')}</defs>${this.elements.join('')}`;
    return `<svg xmlns="http://www.w3.org/2000/svg" ${size} viewBox="${viewBox.join(' ')}">${content}</svg>`;
  }

  private gradeColor(color: string): string {
    if (this.shading.lighting === 'emissive') return color;
    return mixColors(this.applyLighting(color), this.light.haze, this.shading.haze);
  }

  private applyLighting(color: string): string {
    const { shadowTint, highlightTint, isDark } = this.light;
    if (this.shading.lighting === 'floodlit' && isDark) {
      return tintColor(color, FLOODLIGHT_SHADOW_TINT, FLOODLIGHT_HIGHLIGHT_TINT);
    }
    const tintedColor = tintColor(color, shadowTint, highlightTint);
    return this.shading.lighting === 'translucent'
      ? mixColors(tintedColor, color, 0.5)
      : tintedColor;
  }

  private resolvePaint(paint: Paint): string {
    if (typeof paint === 'string') return this.gradeColor(paint);
    if (Array.isArray(paint))
      return this.addDefinition('linearGradient', 'x2="0" y2="1"', this.formatStops(paint));
    if ('radial' in paint)
      return this.addDefinition('radialGradient', '', this.formatStops(paint.radial));
    return this.addDefinition('linearGradient', '', this.formatStops(paint.horizontal));
  }

  private formatStops(colors: string[]): string {
    return colors
      .map(color => this.gradeColor(color))
      .map(
        (color, index) => `<stop offset="${index / (colors.length - 1)}" stop-color="${color}"/>`,
      )
      .join('');
  }

  /** Returns a `url(#id)` reference. Identical definitions share one id. */
  private addDefinition(tag: string, attributes: string, content: string): string {
    const key = tag + attributes + content;
    let id = this.definitionIds.get(key);
    if (!id) {
      id = `d${this.definitionIds.size}`;
      this.definitionIds.set(key, id);
      this.definitions.push(`<${tag} id="${id}" ${attributes}>${content}</${tag}>`);
    }
    return `url(#${id})`;
  }
}
