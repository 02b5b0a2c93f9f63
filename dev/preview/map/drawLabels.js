import L from 'leaflet';

const MAJOR_CITY_POPULATION = 200000;
const MIN_DISTRICT_ZOOM = 12;
const MIN_SHIELD_ZOOM = 9.5;
const LABEL_HEIGHT = 14;
const LABEL_MARGIN = 5;
const SHIELD_WIDTH = 26;

const toPixel = ({ bounds, scale }, point) =>
  point.subtract(bounds.min).multiplyBy(scale);

/** Returns a function that reserves a label's box, or returns false if it is taken or off screen. */
function createBoxAllocator({ size }) {
  const screenBox = L.bounds([0, 0], size);
  const reservedBoxes = [];
  return (pixel, width) => {
    const halfSize = [
      width / 2 + LABEL_MARGIN,
      LABEL_HEIGHT / 2 + LABEL_MARGIN,
    ];
    const box = L.bounds(pixel.subtract(halfSize), pixel.add(halfSize));
    const isFree =
      screenBox.contains(box) &&
      !reservedBoxes.some(reservedBox => reservedBox.overlaps(box));
    if (isFree) {
      reservedBoxes.push(box);
    }
    return isFree;
  };
}

function drawTownNames(frame, reserveBox) {
  const { context, palette, zoom, bounds } = frame;
  const minPopulation =
    zoom >= MIN_DISTRICT_ZOOM ? 0 : 130000 / 2.2 ** (zoom - 7);
  const towns = frame.towns.filter(
    town =>
      town.population >= minPopulation &&
      (!town.isDistrict || zoom >= MIN_DISTRICT_ZOOM) &&
      bounds.contains(town.point),
  );
  for (const { name, point, population, isDistrict } of towns) {
    const isMajor = population >= MAJOR_CITY_POPULATION && !isDistrict;
    const pixel = toPixel(frame, point);
    context.font = `500 ${isMajor ? Math.min(17, zoom + 5) : 11}px Roboto, sans-serif`;
    if (reserveBox(pixel, context.measureText(name).width)) {
      context.lineWidth = 3;
      context.strokeStyle = palette.labelHalo;
      context.strokeText(name, pixel.x, pixel.y);
      context.fillStyle = isMajor ? palette.majorLabel : palette.label;
      context.fillText(name, pixel.x, pixel.y);
    }
  }
}

function drawShield({ context, palette }, name, { x, y }) {
  context.beginPath();
  context.roundRect(
    x - SHIELD_WIDTH / 2,
    y - LABEL_HEIGHT / 2,
    SHIELD_WIDTH,
    LABEL_HEIGHT,
    4,
  );
  context.fillStyle = palette.shield;
  context.fill();
  context.lineWidth = 1;
  context.strokeStyle = palette.motorwayCasing;
  context.stroke();
  context.font = '700 9px Roboto, sans-serif';
  context.fillStyle = palette.shieldLabel;
  context.fillText(name, x, y + 0.5);
}

function drawMotorwayShields(frame, reserveBox) {
  for (const { name, points } of frame.getVisibleShapes('motorways')) {
    const visiblePoints = points.filter(point => frame.bounds.contains(point));
    const pixel = visiblePoints
      .slice(visiblePoints.length / 2)
      .map(point => toPixel(frame, point))
      .find(candidate => reserveBox(candidate, SHIELD_WIDTH));
    if (pixel) {
      drawShield(frame, name, pixel);
    }
  }
}

export function drawLabels(frame) {
  const reserveBox = createBoxAllocator(frame);
  frame.context.textAlign = 'center';
  frame.context.textBaseline = 'middle';
  drawTownNames(frame, reserveBox);
  if (frame.zoom >= MIN_SHIELD_ZOOM) {
    drawMotorwayShields(frame, reserveBox);
  }
}
