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

/* titleLayout.ts offsets a title from its disc's center. */
.title {
  position: absolute;
  top: 50%;
  left: 50%;
  max-width: 120px;
  padding: 0 3px;
  overflow: hidden;
  color: var(--textPrimary);
  text-overflow: ellipsis;
  text-shadow:
    1px 1px 1px var(--mapLand),
    -1px 1px 1px var(--mapLand),
    1px -1px 1px var(--mapLand),
    -1px -1px 1px var(--mapLand);
  white-space: nowrap;
}

.title:empty {
  display: none;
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

/* The basemap's labels do not avoid a driver, whose title therefore has a background. */
.driver .title {
  padding: 2px 6px;
  border-radius: 10px;
  background: var(--background);
  box-shadow: 0 1px 3px var(--shadow);
  text-align: center;
  text-shadow: none;
  white-space: pre;
}

.driver.selected .disc {
  --discSize: 38px;

  border: 3px solid var(--accent);
  box-shadow: inset 0 0 0 2px var(--background);
}

.driver.selected .title {
  padding: 3px 8px;
  border-radius: 12px;
  background: var(--textPrimary);
  color: var(--onSolid);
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
