// Lengths are Web Mercator meters: about 1.6 per meter on the ground at 52° N.
const MERCATOR_SCALE = 1.6;
const STREET_SPACING = 200;
const STREET_COUNT_PER_SIDE = 7;
const STREET_EXTENT = STREET_SPACING * STREET_COUNT_PER_SIDE;

function fillShapes({ context }, shapes, color) {
  context.fillStyle = color;
  shapes.forEach(({ path }) => context.fill(path, 'evenodd'));
}

function strokeShapes({ context, scale }, shapes, color, widthPixels) {
  context.strokeStyle = color;
  context.lineWidth = widthPixels / scale;
  shapes.forEach(({ path }) => context.stroke(path));
}

function buildStreetGrid(streetBearing) {
  const path = new Path2D();
  for (
    let index = -STREET_COUNT_PER_SIDE;
    index <= STREET_COUNT_PER_SIDE;
    index += 1
  ) {
    const irregularity = Math.sin(index * 5 + streetBearing) / 5;
    const offset = (index + irregularity) * STREET_SPACING;
    path.moveTo(offset, -STREET_EXTENT);
    path.lineTo(offset, STREET_EXTENT);
    path.moveTo(-STREET_EXTENT, offset * 1.8);
    path.lineTo(STREET_EXTENT, offset * 1.8);
  }
  return { path };
}

function drawStreets(frame, { path, bounds, streetBearing }) {
  const { context, palette, zoom } = frame;
  const center = bounds.getCenter();
  const grid = buildStreetGrid(streetBearing);
  context.save();
  context.clip(path);
  context.translate(center.x, center.y);
  context.rotate((streetBearing * Math.PI) / 180);
  strokeShapes(frame, [grid], palette.street, 1.3 * 1.75 ** (zoom - 13));
  context.restore();
}

function drawTowns(frame) {
  const { palette, zoom } = frame;
  const minPopulation = zoom < 8 ? 40000 : 0;
  const neighborhoods = frame
    .getVisibleShapes('neighborhoods')
    .filter(({ population }) => population >= minPopulation);
  fillShapes(frame, neighborhoods, palette.town);
  if (zoom >= 11.5) {
    neighborhoods
      .filter(({ isPark }) => !isPark)
      .forEach(neighborhood => drawStreets(frame, neighborhood));
  }
  if (zoom >= 10) {
    const parks = neighborhoods.filter(({ isPark }) => isPark);
    fillShapes(frame, parks, palette.park);
    strokeShapes(
      frame,
      neighborhoods,
      palette.street,
      0.7 * 1.75 ** (zoom - 11),
    );
  }
}

function drawWater(frame) {
  const { palette, scale } = frame;
  fillShapes(frame, frame.getVisibleShapes('waterBodies'), palette.water);
  for (const river of frame.getVisibleShapes('rivers')) {
    const widthPixels = river.widthMeters * MERCATOR_SCALE * scale;
    strokeShapes(frame, [river], palette.water, Math.max(1, widthPixels));
  }
}

function drawBorders(frame) {
  const { context, palette, scale } = frame;
  context.setLineDash([4 / scale, 3 / scale]);
  strokeShapes(frame, frame.getVisibleShapes('borders'), palette.border, 1.1);
  context.setLineDash([]);
}

function drawRoads(frame) {
  const { palette, zoom } = frame;
  if (zoom >= 8.5) {
    const roads = frame.getVisibleShapes('regionalRoads');
    const roadWidth = 0.9 * 1.48 ** (zoom - 9);
    strokeShapes(frame, roads, palette.roadCasing, roadWidth * 1.25);
    strokeShapes(frame, roads, palette.road, roadWidth);
  }
  const motorways = frame.getVisibleShapes('motorways');
  const motorwayWidth = 0.7 * 1.44 ** (zoom - 7);
  strokeShapes(frame, motorways, palette.motorwayCasing, motorwayWidth + 0.9);
  strokeShapes(frame, motorways, palette.motorway, motorwayWidth);
}

export function drawTerrain(frame) {
  const { context, palette, scale, size, bounds } = frame;
  context.fillStyle = palette.land;
  context.fillRect(0, 0, size.x, size.y);
  context.save();
  context.scale(scale, scale);
  context.translate(-bounds.min.x, -bounds.min.y);
  drawTowns(frame);
  drawWater(frame);
  drawBorders(frame);
  drawRoads(frame);
  context.restore();
}
