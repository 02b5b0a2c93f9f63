// A transform scales the image about the viewport's centre, then moves it by (x, y) points.

const MAX_SCALE = 8;

export const INITIAL_TRANSFORM = { scale: 1, x: 0, y: 0 };

const clampValue = (value, min, max) => Math.min(Math.max(value, min), max);

/** Keeps the pixel at `focalPoint`, measured from the viewport's centre, in position. */
export function scaleTransform({ scale, x, y }, factor, focalPoint) {
  const nextScale = clampValue(scale * factor, 1, MAX_SCALE);
  const ratio = nextScale / scale;
  return {
    scale: nextScale,
    x: focalPoint.x + (x - focalPoint.x) * ratio,
    y: focalPoint.y + (y - focalPoint.y) * ratio,
  };
}

/** Limits the translation, so that the image cannot be dragged past its edges. */
export function clampTransform({ scale, x, y }, imageSize, viewportSize) {
  const fitScale = Math.min(
    viewportSize.width / imageSize.width,
    viewportSize.height / imageSize.height,
  );
  const clampOffset = (offset, dimension) => {
    const length = imageSize[dimension] * fitScale * scale;
    const maxOffset = Math.max(0, (length - viewportSize[dimension]) / 2);
    return clampValue(offset, -maxOffset, maxOffset);
  };
  return { scale, x: clampOffset(x, 'width'), y: clampOffset(y, 'height') };
}
