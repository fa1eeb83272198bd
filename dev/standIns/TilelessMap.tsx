import { useState, type CSSProperties, type ReactNode } from 'react';

import { regionAround } from '@/lib/map/pins';
import type { MapCanvasProps } from '@/lib/services/map';

export function TilelessMap({ pins, frame, onPressPin, onPressMap }: MapCanvasProps): ReactNode {
  const [{ lat, lng, latSpan, lngSpan }] = useState(() => regionAround(frame));
  return (
    <div
      data-testid="map"
      style={{ position: 'absolute', inset: 0 }}
      onClick={({ target, currentTarget, clientX, clientY }) => {
        if (target !== currentTarget) return;
        const box = currentTarget.getBoundingClientRect();
        onPressMap({
          lat: lat + (0.5 - (clientY - box.top) / box.height) * latSpan,
          lng: lng + ((clientX - box.left) / box.width - 0.5) * lngSpan,
        });
      }}
    >
      {pins.map((pin) => (
        <button
          key={pin.id}
          aria-label={`Pin: ${pin.label}`}
          onClick={() => onPressPin?.(pin.id)}
          style={{
            ...PIN,
            color: pin.color,
            left: `${50 + ((pin.lng - lng) / lngSpan) * 100}%`,
            top: `${50 - ((pin.lat - lat) / latSpan) * 100}%`,
          }}
        >
          <span style={DROP} />
        </button>
      ))}
    </div>
  );
}

const PIN: CSSProperties = {
  position: 'absolute',
  width: 48,
  height: 48,
  margin: '-42px 0 0 -24px',
  border: 0,
  background: 'none',
  cursor: 'pointer',
};
const DROP: CSSProperties = {
  display: 'inline-block',
  width: 10,
  height: 10,
  border: '8px solid',
  borderRadius: '50% 50% 0',
  background: 'white',
  rotate: '45deg',
};
