const STREET_SPAN_DEGREES = 0.003;
const DEFAULT_POSITION = { lat: 52.0876, lon: 5.106 };

/** Returns the markers and clusters of the Map tab whose label contains `name`. */
export const getMarkers = (page, name) =>
  page.getByTestId('map').getByRole('button', { name });

/** Centers the Map tab's map on a coordinate, `spanDegrees` of longitude wide. */
export async function moveMap(
  page,
  { lat, lon, spanDegrees = STREET_SPAN_DEGREES },
) {
  const region = {
    latitude: lat,
    longitude: lon,
    latitudeDelta: spanDegrees / 2,
    longitudeDelta: spanDegrees,
  };
  await page
    .getByTestId('map')
    .evaluate(
      (element, detail) =>
        element.dispatchEvent(new CustomEvent('setregion', { detail })),
      region,
    );
}

/** Returns the location that matches the API's `filters` nearest to the preview's position. */
export async function findLocation(user, filters) {
  const { items } = await user.api.get('/locations/nearby', {
    params: { ...DEFAULT_POSITION, limit: 1, ...filters },
    paramsSerializer: { indexes: null },
  });
  return items[0];
}

/** Opens Location Detail from the marker of a location that has its coordinate to itself. */
export async function openLocation(page, location) {
  await moveMap(page, location);
  await getMarkers(page, location.zoneCode ?? location.name)
    .first()
    .click();
}

/** `prompt` is the text of the search field in the app's language. */
export async function searchDestination(page, text, prompt = 'Where to?') {
  await page.getByRole('button', { name: prompt }).click();
  await page.getByRole('textbox', { name: prompt }).fill(text);
}

export async function planRoute(page, townName, prompt) {
  await searchDestination(page, townName, prompt);
  await page
    .getByRole('button', { name: new RegExp(`^${townName}`) })
    .first()
    .click();
}
