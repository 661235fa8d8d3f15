/* The variables are the app's palette tokens, set by the set_palette command. */
@import 'leaflet/dist/leaflet.css';

@font-face {
  font-family: Inter;
  font-weight: 500;
  src: url('@fontsource/inter/files/inter-latin-500-normal.woff2');
}

@font-face {
  font-family: Inter;
  font-weight: 600;
  src: url('@fontsource/inter/files/inter-latin-600-normal.woff2');
}

#map {
  position: fixed;
  inset: 0;
  background: var(--mapLand, transparent);
  font:
    600 12px/1.25 Inter,
    sans-serif;
  user-select: none;
  -webkit-tap-highlight-color: transparent;
}

#map .leaflet-control-attribution {
  margin: 0 var(--paddingRight) var(--paddingBottom) 0;
  padding: 2px 6px;
  border-top-left-radius: 6px;
  background: var(--mapLand);
  color: var(--textSecondary);
  font-size: 8px;
  font-weight: 500;
}

.route-casing {
  stroke: var(--background);
  stroke-width: 8;
}

.route {
  stroke: var(--accent);
  stroke-width: 4.5;
}

.route.travelled {
  stroke: var(--gradientEnd);
}

.route.dashed {
  stroke-dasharray: 6 10;
}

.trail {
  stroke: var(--textPrimary);
  stroke-width: 3;
  stroke-dasharray: 0 7;
}

.marker-content {
  display: grid;
  place-items: center;
  height: 100%;
}

.disc {
  display: grid;
  place-items: center;
  width: var(--discSize);
  height: var(--discSize);
  border: 2px solid var(--background);
  border-radius: 50%;
  background: var(--discColor);
  box-shadow: 0 1px 4px var(--shadow);
  color: var(--onSolid);
}

.title {
  position: absolute;
  top: calc(50% + var(--discSize) / 2 + 3px);
  left: 50%;
  max-width: 120px;
  padding: 0 3px;
  overflow: hidden;
  transform: translateX(-50%);
  color: var(--textPrimary);
  text-overflow: ellipsis;
  text-shadow:
    1px 1px 1px var(--mapLand),
    -1px 1px 1px var(--mapLand),
    1px -1px 1px var(--mapLand),
    -1px -1px 1px var(--mapLand);
  white-space: nowrap;
}

.stop {
  --discSize: 22px;
}

.stop.dot .disc {
  --discSize: 5px;

  border-width: 1px;
  box-shadow: none;
}

.driver,
.cluster {
  --discSize: 34px;
}

.stop.next,
.driver.active {
  --discColor: var(--primary);
}

.stop.later {
  --discColor: var(--textPrimary);
}

.stop.visited,
.driver.stale {
  --discColor: var(--textSecondary);
}

.driver.warning {
  --discColor: var(--warning);
}

.driver .title {
  text-align: center;
  white-space: pre;
}

.driver.selected .disc {
  box-shadow: 0 0 0 3px var(--accent);
}

.driver.selected .title {
  margin-top: 5px;
  padding: 3px 8px;
  border-radius: 12px;
  background: var(--textPrimary);
  color: var(--onSolid);
  text-shadow: none;
}

.cluster .disc {
  border-color: var(--primary);
  background: var(--primaryContainer);
  color: var(--primary);
}

/* A disc with one square corner, turned so that the corner points at the position. */
.pin .disc {
  --discSize: 30px;
  --discColor: radial-gradient(circle, var(--onSolid) 5px, var(--primary) 6px);

  border-bottom-right-radius: 0;
  transform: translateY(-23px) rotate(45deg);
}
