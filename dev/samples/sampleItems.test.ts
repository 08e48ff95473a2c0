import { SAMPLE_ITEMS } from './sampleItems';
import { SCENES } from './scenes/scenes';

it('gives each item its own file name', () => {
  const fileNames = new Set(SAMPLE_ITEMS.map(item => item.fileName));

  expect(fileNames.size).toBe(SAMPLE_ITEMS.length);
});

it('uses every scene', () => {
  const usedScenes = new Set(SAMPLE_ITEMS.map(item => item.scene));

  expect(usedScenes).toEqual(new Set(Object.keys(SCENES)));
});
