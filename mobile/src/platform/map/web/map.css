/* The --map-* values come from the design tokens, through BrowserMap.tsx. */
.map {
  position: absolute;
  inset: 0;
  /* Keeps Leaflet's layers under whatever a screen lays over the map. */
  isolation: isolate;
  --halo:
    0 0 2px var(--map-land), 0 0 2px var(--map-land), 0 0 3px var(--map-land),
    0 0 4px var(--map-land);
}

.map[role='img'] {
  pointer-events: none;
}

.map .leaflet-container {
  height: 100%;
  background: var(--map-water);
  font:
    11px/14px var(--map-regular),
    sans-serif;
  outline-offset: -2px;
  -webkit-tap-highlight-color: transparent;
}

.map :focus-visible {
  outline: 2px solid var(--map-primary);
}

.map .leaflet-tile-pane {
  filter: var(--map-streetsFilter);
}

.map-marker {
  border-radius: 14px;
}

.map-marker svg {
  display: block;
  /* A press may redraw the picture, and must still count as a press on its marker. */
  pointer-events: none;
  transition: scale 120ms;
}

.map-marker.leaflet-interactive:active svg {
  scale: 0.92;
}

.map-name {
  display: flex;
  justify-content: center;
  color: var(--map-village);
  text-align: center;
  text-shadow: var(--halo);
  white-space: pre;
}

.map-city {
  color: var(--map-town);
  font:
    13px/14px var(--map-bold),
    sans-serif;
}

.map-town {
  color: var(--map-town);
  font-size: 12px;
}

.map-barangay {
  color: var(--map-barangay);
  font:
    10px/14px var(--map-bold),
    sans-serif;
  letter-spacing: 0.9px;
  text-transform: uppercase;
}

.map-signpost span::before {
  content: '';
  display: block;
  width: 11px;
  height: 11px;
  margin: 1px auto 4px;
  background: currentColor;
  clip-path: polygon(0 8%, 100% 50%, 0 92%, 24% 50%);
  rotate: var(--bearing);
}

.map-rings svg {
  display: block;
  overflow: visible;
}

.map-rings circle {
  fill: var(--map-ring);
  fill-opacity: 0.05;
  stroke: var(--map-ring);
  stroke-dasharray: 2 5;
  stroke-linecap: round;
}

.map-rings text {
  fill: var(--map-village);
  font-size: 10px;
  text-anchor: middle;
  text-shadow: var(--halo);
}

.map .leaflet-container .leaflet-control-attribution {
  margin: 0 0 4px 4px;
  padding: 1px 6px;
  border-radius: 8px;
  /* Opaque, since street tiles bring names of their own. */
  background: var(--map-card);
  font-size: 10px;
}

.map .leaflet-container .leaflet-control-attribution,
.map .leaflet-container .leaflet-control-attribution a,
.map .leaflet-control-scale-line {
  color: var(--map-town);
}

.map .leaflet-control-attribution a {
  text-decoration: underline;
  text-decoration-color: var(--map-ring);
}

.map .leaflet-bottom .leaflet-control-scale {
  margin: 0 0 3px 10px;
  pointer-events: none;
}

.map .leaflet-control-scale-line {
  padding: 0 0 2px;
  border: 0;
  border-bottom: 2px solid var(--map-village);
  background: none;
  font-size: 10px;
  text-shadow: var(--halo);
}

/* Halfway down the edge, since screens keep their own controls in the corners. */
.map .leaflet-top.leaflet-right {
  top: calc(50% - 55px);
}

.map .leaflet-container .leaflet-control-zoom {
  overflow: hidden;
  border: 1px solid var(--map-border);
  border-radius: 14px;
  box-shadow: var(--map-shadow);
}

.map .leaflet-container .leaflet-control-zoom a {
  width: 44px;
  height: 44px;
  border-color: var(--map-border);
  background: var(--map-card);
  color: var(--map-primary);
  font:
    22px/42px var(--map-regular),
    sans-serif;
  outline-offset: -4px;
}

.map .leaflet-container .leaflet-control-zoom a:hover {
  background: var(--map-primarySoft);
}

.map .leaflet-container .leaflet-control-zoom a.leaflet-disabled {
  color: var(--map-border);
}

/* Fingers pinch, and need the room more. */
@media (pointer: coarse) {
  .map .leaflet-control-zoom {
    display: none;
  }
}
