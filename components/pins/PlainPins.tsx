import type { ReactNode } from 'react';

import { Touchable } from '@/components/ui/Touchable';
import { TOUCH_TARGET } from '@/constants/theme';
import { pointOf } from '@/lib/map/camera';
import type { MapCanvasProps } from '@/lib/services/map';

import { PinFace } from './PinFace';

/** The pins on their own, for as long as the map beneath has failed to start. */
export function PlainPins({
  pins,
  camera,
  size,
  onPressPin,
}: Pick<MapCanvasProps, 'pins' | 'camera' | 'size' | 'onPressPin'>): ReactNode {
  return pins.map((pin) => {
    const { x, y } = pointOf(pin, camera, size);
    return (
      <Touchable
        key={pin.id}
        aria-label={`Pin: ${pin.label}`}
        onPress={() => onPressPin?.(pin.id)}
        style={{ position: 'absolute', left: x - TOUCH_TARGET / 2, top: y - TOUCH_TARGET / 2 }}
      >
        <PinFace pin={pin} />
      </Touchable>
    );
  });
}
