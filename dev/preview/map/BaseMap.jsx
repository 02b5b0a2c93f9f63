import L from 'leaflet';
import { useEffect, useRef, useState } from 'react';
import { useTheme } from 'react-native-paper';
import { loadBaseMapData, projectPoint } from './baseMapData';
import { drawLabels } from './drawLabels';
import { drawTerrain } from './drawTerrain';
import { PALETTES } from './palettes';

function drawBaseMap({ canvas, map, data, palette }) {
  const size = map.getSize();
  canvas.width = size.x * devicePixelRatio;
  canvas.height = size.y * devicePixelRatio;
  const context = canvas.getContext('2d');
  context.scale(devicePixelRatio, devicePixelRatio);
  context.lineCap = 'round';
  context.lineJoin = 'round';

  const corners = [
    map.getBounds().getNorthWest(),
    map.getBounds().getSouthEast(),
  ];
  const bounds = L.bounds(
    corners.map(({ lat, lng }) => projectPoint([lng, lat])),
  );
  const frame = {
    context,
    palette,
    size,
    bounds,
    scale: size.x / bounds.getSize().x,
    zoom: map.getZoom(),
    towns: data.towns,
    getVisibleShapes: layerName =>
      data.layers[layerName].filter(shape => shape.bounds.intersects(bounds)),
  };
  drawTerrain(frame);
  drawLabels(frame);
}

/** A schematic map drawn from dev/geodata/, on a canvas behind the Leaflet panes. */
export default function BaseMap({ map }) {
  const canvasRef = useRef(null);
  const [data, setData] = useState(null);
  const palette = useTheme().dark ? PALETTES.dark : PALETTES.light;

  useEffect(() => {
    loadBaseMapData().then(setData);
  }, []);

  useEffect(() => {
    if (!data) {
      return undefined;
    }
    const canvas = canvasRef.current;
    const drawFrame = () => drawBaseMap({ canvas, map, data, palette });
    drawFrame();
    map.on('move resize', drawFrame);
    return () => map.off('move resize', drawFrame);
  }, [map, data, palette]);

  return <canvas ref={canvasRef} className="map-layer" aria-busy={!data} />;
}
