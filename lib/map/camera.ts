import type { Coordinates } from '@/lib/records/types';

// Web Mercator, as Google draws it: at zoom 0 the world is one tile, and each step doubles it.

const TILE = 256;
const FURTHEST_LATITUDE = 85;
const RADIANS = Math.PI / 180;

export const ZOOM = { world: 2, district: 15, street: 17, closest: 21 };

/** Room for a whole pin at each edge, and on the right for the map's buttons too. */
const MARGIN = { top: 40, bottom: 40, left: 40, right: 88 };

export interface Camera extends Coordinates {
  zoom: number;
}

export interface Size {
  width: number;
  height: number;
}

export interface Point {
  x: number;
  y: number;
}

function clamp(value: number, low: number, high: number): number {
  return low > high ? (low + high) / 2 : Math.min(high, Math.max(low, value));
}

export function worldPoint({ lat, lng }: Coordinates, zoom: number): Point {
  const side = TILE * 2 ** zoom;
  const stretch = Math.asinh(Math.tan(clamp(lat, -FURTHEST_LATITUDE, FURTHEST_LATITUDE) * RADIANS));
  return { x: (lng / 360 + 0.5) * side, y: (0.5 - stretch / (2 * Math.PI)) * side };
}

function worldPlace({ x, y }: Point, zoom: number): Coordinates {
  const side = TILE * 2 ** zoom;
  const turns = x / side - Math.floor(x / side);
  return { lat: Math.atan(Math.sinh((0.5 - y / side) * 2 * Math.PI)) / RADIANS, lng: (turns - 0.5) * 360 };
}

/** Where a place is drawn, from the map's top left. */
export function pointOf(place: Coordinates, camera: Camera, { width, height }: Size): Point {
  const [point, centre] = [worldPoint(place, camera.zoom), worldPoint(camera, camera.zoom)];
  return { x: point.x - centre.x + width / 2, y: point.y - centre.y + height / 2 };
}

export function placeAt({ x, y }: Point, camera: Camera, { width, height }: Size): Coordinates {
  const centre = worldPoint(camera, camera.zoom);
  return worldPlace({ x: centre.x + x - width / 2, y: centre.y + y - height / 2 }, camera.zoom);
}

/** The camera at this zoom that draws `place` at `point`. */
export function cameraWith(place: Coordinates, { x, y }: Point, wantedZoom: number, size: Size): Camera {
  const zoom = clamp(wantedZoom, ZOOM.world, ZOOM.closest);
  return { ...placeAt({ x: size.width - x, y: size.height - y }, { ...place, zoom }, size), zoom };
}

export function zoomedBy(camera: Camera, steps: number): Camera {
  return { ...camera, zoom: clamp(camera.zoom + steps, ZOOM.world, ZOOM.closest) };
}

/** Moves no further than it must to show the whole pin at `place`. */
export function keepingInView(camera: Camera, place: Coordinates, size: Size): Camera {
  const point = pointOf(place, camera, size);
  const x = clamp(point.x, MARGIN.left, size.width - MARGIN.right);
  const y = clamp(point.y, MARGIN.top, size.height - MARGIN.bottom);
  return x === point.x && y === point.y ? camera : cameraWith(place, { x, y }, camera.zoom, size);
}

/** The closest view that shows all these places, or most of the world if there are none. */
export function cameraAround(places: readonly Coordinates[], size: Size): Camera {
  if (places.length === 0) return { lat: 20, lng: 0, zoom: ZOOM.world };
  const points = places.map((place) => worldPoint(place, 0));
  const extent = (axis: keyof Point, room: number): { middle: number; zoom: number } => {
    const values = points.map((point) => point[axis]);
    const [low, high] = [Math.min(...values), Math.max(...values)];
    return { middle: (low + high) / 2, zoom: Math.log2(Math.max(room, 1) / (high - low)) };
  };
  const room = size.width - MARGIN.left - MARGIN.right;
  const across = extent('x', room);
  const down = extent('y', size.height - MARGIN.top - MARGIN.bottom);
  const zoom = Math.min(across.zoom, down.zoom, ZOOM.street);
  // Centred, unless that would put a pin beneath the buttons.
  const x = Math.min(size.width / 2, size.width - MARGIN.right - (room * 2 ** (zoom - across.zoom)) / 2);
  return cameraWith(
    worldPlace({ x: across.middle, y: down.middle }, 0),
    { x, y: size.height / 2 },
    zoom,
    size,
  );
}

export interface Bounds {
  northWest: Coordinates;
  southEast: Coordinates;
}

/** The camera that shows exactly these bounds. The east may be given as more than 180. */
export function cameraShowing({ northWest, southEast }: Bounds, { width }: Size): Camera {
  const [from, to] = [worldPoint(northWest, 0), worldPoint(southEast, 0)];
  return {
    ...worldPlace({ x: (from.x + to.x) / 2, y: (from.y + to.y) / 2 }, 0),
    zoom: Math.log2(width / (to.x - from.x)),
  };
}

export function boundsOf(camera: Camera, size: Size): Bounds {
  const reach = Math.min(179, (180 * size.width) / (TILE * 2 ** camera.zoom));
  return {
    northWest: { lat: placeAt({ x: 0, y: 0 }, camera, size).lat, lng: camera.lng - reach },
    southEast: { lat: placeAt({ x: 0, y: size.height }, camera, size).lat, lng: camera.lng + reach },
  };
}
