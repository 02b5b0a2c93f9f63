import { isCorridorDot, layOutMarkers } from '../../src/utils/markerLayout';

const ROUTE = {
  coordinates: [
    [5, 51],
    [5, 53],
  ],
  corridorMeters: 2000,
  corridorPoints: [],
  stops: [],
};

const createStation = (id, lon) => ({ id, type: 'fuel', lat: 52, lon });

const createCluster = (id, lon, locationCount, widthDegrees = 0.02) => ({
  id,
  lat: 52,
  lon,
  locationCount,
  bbox: [lon, 52, lon + widthDegrees, 52.01],
});

const layOutAtCityScale = input =>
  layOutMarkers({
    locations: [],
    clusters: [],
    bbox: [4.9, 51.9, 5.1, 52.1],
    degreesPerPoint: 0.0001,
    ...input,
  });

const getVariants = markers =>
  Object.fromEntries(markers.map(({ id, variant }) => [id, variant]));

test('a marker that would cover another becomes compact', () => {
  const locations = [
    createStation('b', 5.001),
    createStation('a', 5),
    createStation('c', 5.01),
  ];

  expect(getVariants(layOutAtCityScale({ locations }))).toEqual({
    a: 'full',
    b: 'compact',
    c: 'full',
  });
});

test('overlapping clusters merge and keep their total', () => {
  const clusters = [
    createCluster('small', 5.001, 3),
    createCluster('large', 5, 40),
  ];

  expect(layOutAtCityScale({ clusters })).toMatchObject([
    { id: 'large', locationCount: 43 },
  ]);
});

test('a best stop keeps its label beside another location', () => {
  const route = { ...ROUTE, stops: [createStation('b', 5.001)] };

  expect(
    getVariants(
      layOutAtCityScale({ locations: [createStation('a', 5)], route }),
    ),
  ).toEqual({ a: 'compact', b: 'full' });
});

test('a best stop that is also in the viewport has one marker', () => {
  const route = { ...ROUTE, stops: [createStation('a', 5)] };

  expect(
    layOutAtCityScale({ locations: [createStation('a', 5)], route }),
  ).toMatchObject([{ locations: [{ id: 'a' }] }]);
});

test('a cluster on the route is dimmed when it is wider than the corridor', () => {
  const clusters = [
    createCluster('narrow', 5, 3),
    createCluster('wide', 5.01, 900, 0.5),
  ];

  expect(getVariants(layOutAtCityScale({ clusters, route: ROUTE }))).toEqual({
    narrow: 'full',
    wide: 'dimmed',
  });
});

test('a marker under the pin of the destination becomes compact', () => {
  const locations = [{ ...createStation('a', 5), lat: 53 }];

  expect(getVariants(layOutAtCityScale({ locations, route: ROUTE }))).toEqual({
    a: 'compact',
  });
});

test('overlapping fuel and charge stops alternate in keeping their label', () => {
  const stops = [
    createStation('firstFuel', 5),
    { ...createStation('firstCharge', 5.001), type: 'charge' },
    createStation('secondFuel', 5.02),
    { ...createStation('secondCharge', 5.021), type: 'charge' },
  ];

  expect(
    getVariants(layOutAtCityScale({ route: { ...ROUTE, stops } })),
  ).toEqual({
    firstFuel: 'full',
    firstCharge: 'compact',
    secondFuel: 'compact',
    secondCharge: 'full',
  });
});

describe('corridor dots', () => {
  function listDotLongitudes(longitudes, input) {
    const corridorPoints = longitudes.map(lon => ({
      type: 'fuel',
      lat: 52,
      lon,
    }));
    return layOutAtCityScale({ route: { ...ROUTE, corridorPoints }, ...input })
      .filter(isCorridorDot)
      .map(dot => dot.lon);
  }

  test('a location in a dimmed cluster has a dot', () => {
    const clusters = [createCluster('wide', 5, 900, 0.5)];

    expect(listDotLongitudes([5], { clusters })).toEqual([5]);
  });

  test('a location in a highlighted cluster has none', () => {
    const clusters = [createCluster('narrow', 5, 3)];

    expect(listDotLongitudes([5.015], { clusters })).toEqual([]);
  });

  test('a location with its own marker has none', () => {
    const locations = [createStation('a', 5)];

    expect(listDotLongitudes([5], { locations })).toEqual([]);
  });

  test('overlapping dots leave the first', () => {
    expect(listDotLongitudes([5, 5.001, 5.002])).toEqual([5, 5.002]);
  });

  test('a coordinate that recurs later in the list has one dot', () => {
    const longitudes = Array.from(
      { length: 20 },
      (_, index) => 5 + index / 500,
    );

    expect(listDotLongitudes([...longitudes, 5])).toEqual(longitudes);
  });

  test.each([51, 53])('the end of the route at lat=%i has none', lat => {
    const corridorPoints = [{ type: 'fuel', lat, lon: 5 }];
    const route = { ...ROUTE, corridorPoints };

    expect(layOutAtCityScale({ route, bbox: [4, 50, 6, 54] })).toEqual([]);
  });

  test('a location outside the viewport has none', () => {
    expect(listDotLongitudes([5], { bbox: [6, 52, 6.2, 52.2] })).toEqual([]);
  });
});
