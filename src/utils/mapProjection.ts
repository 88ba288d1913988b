import type {MapCamera, Position} from '../platform';
import {getDistanceMeters} from './distance';

export interface Point {
  x: number;
  y: number;
}

export interface Size {
  width: number;
  height: number;
}

/** The zoom level that shows a few blocks around the center. */
export const STREET_ZOOM = 15;

export const WORLD_CAMERA: MapCamera = {center: {lat: 30, lng: 10}, zoom: 0.5};

const TILE_SIZE = 512;
const MAX_LATITUDE = 85;
const FIT_PADDING = 48;

/** Wraps `lng` into [-180, 180). */
export function wrapLongitude(lng: number): number {
  return lng - 360 * Math.floor((lng + 180) / 360);
}

/** Converts to Web Mercator points at `zoom`, measured from the world's top left corner. */
export function projectPosition({lat, lng}: Position, zoom: number): Point {
  const worldSize = TILE_SIZE * 2 ** zoom;
  const clampedLat = Math.max(-MAX_LATITUDE, Math.min(MAX_LATITUDE, lat));
  const mercatorY = Math.asinh(Math.tan((clampedLat * Math.PI) / 180));
  return {
    x: (lng / 360 + 0.5) * worldSize,
    y: (0.5 - mercatorY / (2 * Math.PI)) * worldSize,
  };
}

export function unprojectPoint({x, y}: Point, zoom: number): Position {
  const worldSize = TILE_SIZE * 2 ** zoom;
  const mercatorY = (0.5 - y / worldSize) * 2 * Math.PI;
  return {
    lat: (Math.atan(Math.sinh(mercatorY)) * 180) / Math.PI,
    lng: wrapLongitude((x / worldSize - 0.5) * 360),
  };
}

/** `east` is less than `west` where the map crosses the 180th meridian. */
export function getVisibleBounds({center, zoom}: MapCamera, size: Size) {
  const {x, y} = projectPosition(center, zoom);
  const [dx, dy] = [size.width / 2, size.height / 2];
  const topLeft = unprojectPoint({x: x - dx, y: y - dy}, zoom);
  const bottomRight = unprojectPoint({x: x + dx, y: y + dy}, zoom);
  const isWholeWorld = size.width >= TILE_SIZE * 2 ** zoom;
  return {
    north: topLeft.lat,
    south: bottomRight.lat,
    west: isWholeWorld ? -180 : topLeft.lng,
    east: isWholeWorld ? 180 : bottomRight.lng,
  };
}

/** Returns the distance from the center to the farthest corner of a map of `size`. */
export function getVisibleRadiusMeters(camera: MapCamera, size: Size): number {
  const {north, south, east} = getVisibleBounds(camera, size);
  return Math.max(
    getDistanceMeters(camera.center, {lat: north, lng: east}),
    getDistanceMeters(camera.center, {lat: south, lng: east}),
  );
}

function getRange(values: number[]): {middle: number; extent: number} {
  const min = values.reduce((a, b) => Math.min(a, b));
  const max = values.reduce((a, b) => Math.max(a, b));
  return {middle: (min + max) / 2, extent: max - min};
}

/** Returns the closest camera, up to `STREET_ZOOM`, that shows all `positions` (at least one). */
export function fitCamera(
  positions: readonly Position[],
  size: Size,
): MapCamera {
  // Longitudes are relative to the first, so a group across the 180th meridian stays together.
  const firstLng = positions[0].lng;
  const points = positions.map(({lat, lng}) =>
    projectPosition({lat, lng: firstLng + wrapLongitude(lng - firstLng)}, 0),
  );
  const xRange = getRange(points.map(({x}) => x));
  const yRange = getRange(points.map(({y}) => y));
  const scale = Math.min(
    Math.max(1, size.width - 2 * FIT_PADDING) / xRange.extent,
    Math.max(1, size.height - 2 * FIT_PADDING) / yRange.extent,
  );
  return {
    center: unprojectPoint({x: xRange.middle, y: yRange.middle}, 0),
    zoom: Math.max(0, Math.min(STREET_ZOOM, Math.log2(scale))),
  };
}
