import reduceVisitedAreas, {
  areaVisited,
} from '../../src/store/slices/visitedAreasSlice';
import { findVisitedMarkers } from '../../src/utils/visitedMarkers';

const SCOPE = { types: ['fuel'], filterKey: 'default' };
const STATION = { id: 'station', lat: 52.05, lon: 5.05 };
const CLUSTER = { id: 'cluster', lat: 52.06, lon: 5.06, locationCount: 80 };

const createArea = (bbox, markers) => ({
  ...SCOPE,
  bbox,
  locations: [],
  clusters: [],
  ...markers,
});

const CITY_AND_COUNTRY = [
  createArea([5, 52, 5.1, 52.1], { locations: [STATION] }),
  createArea([3, 50, 7, 54], { clusters: [CLUSTER] }),
];

test.each([
  ['city', [5.01, 52.01, 5.11, 52.11], { locations: [STATION], clusters: [] }],
  ['country', [3.1, 50, 7.1, 54], { locations: [], clusters: [CLUSTER] }],
])(
  'the %s view takes the markers of the area at its own scale',
  (_, bbox, expectedMarkers) => {
    expect(findVisitedMarkers(CITY_AND_COUNTRY, { ...SCOPE, bbox })).toEqual(
      expectedMarkers,
    );
  },
);

test('the oldest areas are dropped beyond 1,000 markers', () => {
  const locations = Array(150).fill(STATION);
  const visits = [1, 2, 3, 4, 5, 6, 7].map(lon =>
    areaVisited(createArea([lon, 52, lon + 1, 53], { locations })),
  );

  const { areas } = visits.reduce(reduceVisitedAreas, undefined);

  expect(areas.map(({ bbox }) => bbox[0])).toEqual([7, 6, 5, 4, 3, 2]);
});
