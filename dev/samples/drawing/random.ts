import { uniformFloat32 } from 'pure-rand/distribution/uniformFloat32';
import { mersenne } from 'pure-rand/generator/mersenne';
import { createNoise2D } from 'simplex-noise';

export interface Random {
  getNumber(min: number, max: number): number;
  pickItem<Item>(items: Item[]): Item;
  /** Returns fractal noise in about -1…1. More octaves give a rougher curve. */
  getNoise(x: number, y: number, octaveCount?: number): number;
}

export function createRandom(seed: number): Random {
  const generator = mersenne(seed);
  const getFraction = (): number => uniformFloat32(generator);
  const getSimplexNoise = createNoise2D(getFraction);
  return {
    getNumber: (min, max) => min + getFraction() * (max - min),
    pickItem: items => items[Math.floor(getFraction() * items.length)],
    getNoise(x, y, octaveCount = 4) {
      let sum = 0;
      for (let octave = 0; octave < octaveCount; octave++) {
        const frequency = 2 ** octave;
        sum += getSimplexNoise(x * frequency, y * frequency) / frequency;
      }
      return sum * 0.7;
    },
  };
}
