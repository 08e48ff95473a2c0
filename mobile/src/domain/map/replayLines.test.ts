import { buildPartialLeg } from './replayLines';

it('ends on the antimeridian halfway along a leg that crosses it', () => {
  const { points } = buildPartialLeg({ lat: 0, lon: 179 }, { lat: 0, lon: -179 }, 0.5);

  expect(points.at(-1)).toEqual({ x: expect.closeTo(1, 6), y: expect.closeTo(0.5, 6) });
});

it('is dashed from the start of a long leg', () => {
  expect(buildPartialLeg({ lat: 52, lon: 5 }, { lat: 36, lon: 140 }, 0.01).isDashed).toBe(true);
});
