.map-view.maplibregl-map,
.map-view {
  position: absolute;
  inset: 0;
}

.map-view .maplibregl-ctrl-bottom-left {
  right: 72px;
  bottom: var(--attribution-inset);
  left: 62px;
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
