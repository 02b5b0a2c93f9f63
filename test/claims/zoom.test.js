import {
  clampTransform,
  INITIAL_TRANSFORM,
  scaleTransform,
} from '../../src/utils/zoom';

const CENTER = { x: 0, y: 0 };

test('scaling keeps the focal point in position', () => {
  expect(scaleTransform(INITIAL_TRANSFORM, 3, { x: 50, y: -20 })).toEqual({
    scale: 3,
    x: -100,
    y: 40,
  });
});

test.each([
  [0.5, 1],
  [100, 8],
])('a factor of %p gives a scale of %p', (factor, expectedScale) => {
  expect(scaleTransform(INITIAL_TRANSFORM, factor, CENTER).scale).toBe(
    expectedScale,
  );
});

test('a narrow image pans only vertically, up to its edge', () => {
  const transform = clampTransform(
    { scale: 2, x: 90, y: 900 },
    { width: 200, height: 1600 },
    { width: 400, height: 800 },
  );

  expect(transform).toEqual({ scale: 2, x: 0, y: 400 });
});
