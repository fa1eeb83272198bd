import { useRef, type CSSProperties, type MouseEvent, type PointerEvent, type ReactNode } from 'react';

import { cameraWith, placeAt, pointOf, worldPoint, type Point } from '@/lib/map/camera';
import type { Coordinates } from '@/lib/records/types';
import type { MapCanvasProps } from '@/lib/services/map';

const SHORTEST_DRAG = 5;
const WHEEL_PER_ZOOM = 200;
const GRID = 64;

function pointIn({ currentTarget, clientX, clientY }: MouseEvent): Point {
  const { left, top } = currentTarget.getBoundingClientRect();
  return { x: clientX - left, y: clientY - top };
}

/** Pins on a faint grid. Drag to pan, and use the wheel or a double click to zoom. */
export function TilelessMap({
  pins,
  PinFace,
  route,
  camera,
  size,
  onMove,
  onPressPin,
  onPressMap,
}: MapCanvasProps): ReactNode {
  const grip = useRef<{ from: Point; place: Coordinates; isDrag: boolean }>(undefined);
  const centre = worldPoint(camera, camera.zoom);
  const square = GRID * 2 ** (camera.zoom % 1);

  const zoomAt = (point: Point, steps: number): void =>
    onMove(cameraWith(placeAt(point, camera, size), point, camera.zoom + steps, size));

  const drag = (event: PointerEvent): void => {
    const point = pointIn(event);
    if (!grip.current || event.buttons !== 1) return;
    const { from, place, isDrag } = grip.current;
    if (!isDrag && Math.hypot(point.x - from.x, point.y - from.y) < SHORTEST_DRAG) return;
    grip.current.isDrag = true;
    event.currentTarget.setPointerCapture(event.pointerId);
    onMove(cameraWith(place, point, camera.zoom, size));
  };

  return (
    <div
      data-testid="map"
      style={{
        ...GROUND,
        backgroundSize: `${square}px ${square}px`,
        backgroundPosition: `${(size.width / 2 - centre.x) % square}px ${(size.height / 2 - centre.y) % square}px`,
      }}
      onPointerDown={(event) => {
        grip.current = { from: pointIn(event), place: placeAt(pointIn(event), camera, size), isDrag: false };
      }}
      onPointerMove={drag}
      onWheel={(event) => zoomAt(pointIn(event), -event.deltaY / WHEEL_PER_ZOOM)}
      onDoubleClick={(event) => event.target === event.currentTarget && zoomAt(pointIn(event), 1)}
      onClick={(event) => {
        if (event.target === event.currentTarget && !grip.current?.isDrag)
          onPressMap?.(placeAt(pointIn(event), camera, size));
        grip.current = undefined;
      }}
    >
      {route && (
        <svg aria-hidden style={ROUTE}>
          <polyline
            points={route.places.map((place) => Object.values(pointOf(place, camera, size))).join(' ')}
            fill="none"
            stroke={route.color}
            strokeWidth={3}
            strokeDasharray="2 7"
            strokeLinecap="round"
          />
        </svg>
      )}
      {pins.map((pin) => {
        const { x, y } = pointOf(pin, camera, size);
        if (x < 0 || y < 0 || x > size.width || y > size.height) return null;
        const style = { ...PIN, left: x, top: y, color: pin.color };
        return pin.variant === 'position' ? (
          <div key={pin.id} role="img" aria-label={pin.label} style={{ ...style, pointerEvents: 'none' }}>
            <PinFace pin={pin} />
          </div>
        ) : (
          <button
            key={pin.id}
            aria-label={`Pin: ${pin.label}`}
            onClick={() => onPressPin?.(pin.id)}
            style={style}
          >
            <PinFace pin={pin} />
          </button>
        );
      })}
    </div>
  );
}

const GROUND: CSSProperties = {
  position: 'absolute',
  inset: 0,
  overflow: 'clip',
  touchAction: 'none',
  userSelect: 'none',
  backgroundImage: 'linear-gradient(#8882 1px, #0000 0), linear-gradient(90deg, #8882 1px, #0000 0)',
};
const ROUTE: CSSProperties = { position: 'absolute', width: '100%', height: '100%', pointerEvents: 'none' };
const PIN: CSSProperties = {
  position: 'absolute',
  translate: '-50% -50%',
  padding: 0,
  border: 0,
  background: 'none',
  cursor: 'pointer',
};
