import type {MapCamera, MapPin} from '../../../src/platform';
import {CLUSTER_RADIUS, MAX_CLUSTER_ZOOM} from '../../../src/platform/map';
import {
  projectPosition,
  type Point,
  type Size,
} from '../../../src/utils/mapProjection';

export interface PinGroup {
  point: Point;
  pins: MapPin[];
}

const OVERLAP_RADIUS = 4;

/** Returns the visible pins' positions in the view. A pin joins the first group within `radius`. */
export function groupPins(
  pins: readonly MapPin[],
  {center, zoom}: MapCamera,
  {width, height}: Size,
): PinGroup[] {
  const radius = zoom < MAX_CLUSTER_ZOOM + 1 ? CLUSTER_RADIUS : OVERLAP_RADIUS;
  const centerPoint = projectPosition(center, zoom);
  const groups: PinGroup[] = [];
  for (const pin of pins) {
    const pinPoint = projectPosition(pin.position, zoom);
    const x = pinPoint.x - centerPoint.x + width / 2;
    const y = pinPoint.y - centerPoint.y + height / 2;
    if (x < 0 || x > width || y < 0 || y > height) {
      continue;
    }
    const group = groups.find(
      ({point}) => Math.hypot(point.x - x, point.y - y) < radius,
    );
    if (group) {
      group.pins.push(pin);
    } else {
      groups.push({point: {x, y}, pins: [pin]});
    }
  }
  return groups;
}
