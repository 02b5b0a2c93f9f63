const STREET_SPAN_DEGREES = 0.004;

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
