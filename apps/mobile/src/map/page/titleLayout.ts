import L from 'leaflet';
import clamp from 'lodash/clamp';

/** Between a disc and its title. */
const TITLE_GAP_PX = 2;

/** The titles of an earlier selector displace those of a later one. */
const MARKER_SELECTORS = ['.driver.selected', '.stop', '.driver:not(.selected)'];

interface MeasuredTitle {
  element: HTMLElement;
  size: L.Point;
  discBounds: L.Bounds;
}

function measureBounds(element: Element): L.Bounds {
  const { left, top, right, bottom } = element.getBoundingClientRect();

  return L.bounds([left, top], [right, bottom]);
}

function measureTitles(markerSelector: string): MeasuredTitle[] {
  return [...document.querySelectorAll(markerSelector)].flatMap((marker) => {
    const disc = marker.querySelector('.disc');
    const element = marker.querySelector<HTMLElement>('.title:not(:empty)');
    if (!disc || !element) return [];

    return { element, size: measureBounds(element).getSize(), discBounds: measureBounds(disc) };
  });
}

/** Lists the bounds below and above the disc that are in `view`, shifted sideways at its edges. */
function listCandidateBounds({ size, discBounds }: MeasuredTitle, view: L.Bounds): L.Bounds[] {
  if (!view.contains(discBounds.getCenter())) return [];

  const left = Math.floor(
    clamp(discBounds.getCenter().x - size.x / 2, 0, view.getSize().x - size.x),
  );
  const topIfBelow = discBounds.getBottomLeft().y + TITLE_GAP_PX;
  const topIfAbove = discBounds.getTopLeft().y - TITLE_GAP_PX - size.y;

  return [topIfBelow, topIfAbove]
    .map((top) => L.bounds([left, top], [left + size.x, top + size.y]))
    .filter((bounds) => view.contains(bounds));
}

/** Positions each marker's title clear of the discs, the credits and other titles, or hides it. */
export function layOutTitles(map: L.Map): void {
  const credits = map.attributionControl.getContainer();
  if (!credits) return;

  // The credits are in the bottom right corner of the part that the padding leaves.
  const view = L.bounds([0, 0], measureBounds(credits).getBottomRight());
  const occupiedBounds = [credits, ...document.querySelectorAll('.disc')].map(measureBounds);

  for (const title of MARKER_SELECTORS.flatMap(measureTitles)) {
    const bounds = listCandidateBounds(title, view).find(
      (candidate) => !occupiedBounds.some((occupied) => occupied.overlaps(candidate)),
    );

    title.element.style.visibility = bounds ? 'visible' : 'hidden';
    if (!bounds) continue;

    const offset = bounds.getTopLeft().subtract(title.discBounds.getCenter());
    title.element.style.transform = `translate(${offset.x}px, ${offset.y}px)`;
    occupiedBounds.push(bounds);
  }
}
