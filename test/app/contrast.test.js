import Color from 'color';
import { darkTheme, lightTheme } from '../../src/config/theme';

const MIN_TEXT_CONTRAST = 4.5;
const MIN_CONTROL_CONTRAST = 3;

const combinePairs = (foregrounds, backgrounds) =>
  foregrounds.flatMap(foreground =>
    backgrounds.map(background => [foreground, background]),
  );

const findPairsBelow = (pairs, minContrast) =>
  pairs.filter(
    ([foreground, background]) =>
      Color(foreground).contrast(Color(background)) < minContrast,
  );

const flattenLayers = (...layers) =>
  layers.reduce((base, overlay) =>
    Color(base).mix(Color(overlay).alpha(1), Color(overlay).alpha()).hex(),
  );

describe.each([
  ['light', lightTheme],
  ['dark', darkTheme],
])('the %s theme', (name, { colors, tones }) => {
  const surfaces = [colors.background, colors.surface, colors.surfaceSelected];

  test('has legible text on every surface', () => {
    const pairs = combinePairs(
      [colors.onSurface, colors.onSurfaceVariant, colors.primary],
      surfaces,
    );

    expect(findPairsBelow(pairs, MIN_TEXT_CONTRAST)).toEqual([]);
  });

  test('has legible buttons and toasts', () => {
    const pairs = [
      [colors.onPrimary, colors.primary],
      [colors.onAccent, colors.accent],
      [colors.onDanger, colors.danger],
      [colors.inverseOnSurface, colors.inverseSurface],
    ];

    expect(findPairsBelow(pairs, MIN_TEXT_CONTRAST)).toEqual([]);
  });

  test('has legible status and service colors', () => {
    const pairs = Object.values(tones).flatMap(({ text, container, solid }) => [
      ...combinePairs([text], [container, ...surfaces]),
      [colors.onSolid, solid],
    ]);

    expect(findPairsBelow(pairs, MIN_TEXT_CONTRAST)).toEqual([]);
  });

  test('has legible header text, also where a card covers a circle', () => {
    const pairs = combinePairs(
      [
        colors.onHeader,
        colors.onHeaderVariant,
        colors.onHeaderError,
        colors.accent,
        colors.budgetWarning,
      ],
      [
        colors.header,
        flattenLayers(colors.header, colors.headerCircle, colors.headerOverlay),
      ],
    );

    expect(findPairsBelow(pairs, MIN_TEXT_CONTRAST)).toEqual([]);
  });

  test('has visible field outlines', () => {
    expect(
      findPairsBelow(
        combinePairs([colors.outline], surfaces),
        MIN_CONTROL_CONTRAST,
      ),
    ).toEqual([]);
  });
});
