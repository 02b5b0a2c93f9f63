.map-layer,
.map-layer.leaflet-container {
  position: absolute;
  inset: 0;
  z-index: 0;
  width: 100%;
  height: 100%;
  background: none;
}

.map-credit {
  position: absolute;
  left: 14px;
  margin-bottom: 3px;
  color: #566084;
  font:
    8px Roboto,
    sans-serif;
  pointer-events: none;
}

.map-marker {
  width: max-content;
}

@media (prefers-color-scheme: dark) {
  .map-credit {
    color: #a3accf;
  }
}
