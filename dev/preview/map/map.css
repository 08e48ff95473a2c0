.map-view.maplibregl-map,
.map-view {
  position: absolute;
  inset: 0;
}

.map-view .maplibregl-ctrl-bottom-left {
  bottom: var(--attribution-inset);
}

.map-marker {
  display: flex;
  padding: 0;
  border: 0;
  background: none;
}

button.map-marker {
  cursor: pointer;
  pointer-events: auto;
}
