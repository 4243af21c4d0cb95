.map {
  --land: #16222f;
  --water: #12406b;
  --shore: #2a6aa3;
  --border: #56708a;
  --county: #233446;
  --label: #b4c6d8;
  --water-label: #8cc4f5;
  position: absolute;
  inset: 0;
  z-index: 0;
}

/* The preview has no imagery, so the satellite view only changes to natural colours. */
.map-satellite {
  --land: #283a24;
  --water: #0c2730;
  --shore: #5c6b47;
  --border: #8b9a7c;
  --county: #364a30;
  --label: #e4ecdc;
}

.map .leaflet-container {
  height: 100%;
  background: var(--land);
  font: 12px Inter-Regular;
  outline: none;
}

.map .leaflet-container .leaflet-control-attribution {
  margin: 0 0 8px 8px;
  border-radius: 4px;
  background: var(--land);
  color: var(--label);
}

.map-land {
  fill: var(--land);
  fill-opacity: 1;
  stroke: var(--shore);
  stroke-width: 0.75;
}

.map-water {
  fill: var(--water);
  fill-opacity: 1;
  stroke: none;
}

.map-shore,
.map-river {
  fill: none;
  stroke: var(--shore);
  stroke-width: 1.5;
}

.map-border {
  stroke: var(--border);
  stroke-width: 1;
}

.map-county {
  stroke: var(--county);
  stroke-width: 0.75;
}

.map-marker > div {
  position: absolute;
  width: max-content;
  transform: translate(-50%, -50%);
}

.map-marker button {
  display: block;
  padding: 0;
  border: 0;
  background: none;
}

.map-marker button:enabled {
  cursor: pointer;
  pointer-events: auto;
}

.map-label {
  color: var(--label);
  paint-order: stroke;
  -webkit-text-stroke: 3px var(--land);
}

.map-label-lake {
  color: var(--water-label);
  font-style: italic;
}
