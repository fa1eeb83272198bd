import { useEffect, useRef, useState, type ReactElement, type ReactNode } from 'react';
import { AppState, Platform, StyleSheet } from 'react-native';
import MapView, { Marker, Polyline, PROVIDER_GOOGLE, type LatLng, type Region } from 'react-native-maps';
import { shallow } from 'zustand/shallow';

import { boundsOf, cameraShowing, type Camera, type Size } from '@/lib/map/camera';
import type { Coordinates } from '@/lib/records/types';
import type { MapCanvasProps, MapPin } from '@/lib/services/map';

const READY_LIMIT_MS = 2_000;
const TILE_LIMIT_MS = 10_000;
const TIME_TO_DRAW_MS = 500;
const GLIDE_MS = 250;
const CENTRE = { x: 0.5, y: 0.5 };
const DOTS = [4, 8];

function toLatLng({ lat, lng }: Coordinates): LatLng {
  return { latitude: lat, longitude: lng };
}

function toRegion(camera: Camera, size: Size): Region {
  const { northWest, southEast } = boundsOf(camera, size);
  return {
    latitude: (northWest.lat + southEast.lat) / 2,
    longitude: camera.lng,
    latitudeDelta: northWest.lat - southEast.lat,
    longitudeDelta: southEast.lng - northWest.lng,
  };
}

function toCamera({ latitude, longitude, latitudeDelta, longitudeDelta }: Region, size: Size): Camera {
  const northWest = { lat: latitude + latitudeDelta / 2, lng: longitude - longitudeDelta / 2 };
  const southEast = { lat: latitude - latitudeDelta / 2, lng: longitude + longitudeDelta / 2 };
  return cameraShowing({ northWest, southEast }, size);
}

/** Whether a wait has gone on too long. A map in the background draws nothing, so that time does not count. */
function useIsOverdue(isWaiting: boolean, limit: number): boolean {
  const [isOverdue, setIsOverdue] = useState(false);
  useEffect(() => {
    if (!isWaiting) return undefined;
    let timer: ReturnType<typeof setTimeout> | undefined;
    const restart = (state: string): void => {
      clearTimeout(timer);
      if (state !== 'background') timer = setTimeout(() => setIsOverdue(true), limit);
    };
    restart(AppState.currentState);
    const appState = AppState.addEventListener('change', restart);
    return () => {
      clearTimeout(timer);
      appState.remove();
    };
  }, [isWaiting, limit]);
  return isOverdue;
}

/** Android loses track of a child when another is put before it, and never removes it. So new ones go last. */
function useOrderOfArrival(children: readonly ReactElement[]): ReactNode {
  const [known, setKnown] = useState<ReactElement['key'][]>([]);
  const byKey = new Map(children.map((child) => [child.key, child]));
  const keys = [...new Set([...known.filter((key) => byKey.has(key)), ...byKey.keys()])];
  if (keys.join() !== known.join()) setKnown(keys);
  return keys.map((key) => byKey.get(key));
}

function PinMarker({
  pin,
  PinFace,
  onPressPin,
}: { pin: MapPin } & Pick<MapCanvasProps, 'PinFace' | 'onPressPin'>): ReactNode {
  // A marker shows a picture of its view, and iOS would take a new one on every frame for ever.
  const [isDrawn, setIsDrawn] = useState(false);
  useEffect(() => {
    const timer = setTimeout(() => setIsDrawn(true), TIME_TO_DRAW_MS);
    return () => clearTimeout(timer);
  }, []);
  return (
    <Marker
      coordinate={toLatLng(pin)}
      anchor={CENTRE}
      title={pin.label}
      zIndex={pin.variant === 'position' ? 0 : 1}
      tracksViewChanges={!isDrawn}
      onPress={() => pin.variant !== 'position' && onPressPin?.(pin.id)}
    >
      <PinFace pin={pin} />
    </Marker>
  );
}

export function GoogleMapCanvas({
  pins,
  PinFace,
  route,
  camera,
  size,
  dark,
  onMove,
  onPressPin,
  onPressMap,
  onTrouble,
}: MapCanvasProps): ReactNode {
  const map = useRef<MapView>(null);
  const [initialRegion] = useState(() => toRegion(camera, size));
  const shown = useRef(initialRegion);
  const [isReady, setIsReady] = useState(false);
  const [hasLoaded, setHasLoaded] = useState(false);
  const [isMoving, setIsMoving] = useState(false);
  const pressAt = ({ latitude, longitude }: LatLng): void => onPressMap?.({ lat: latitude, lng: longitude });

  const isUnready = useIsOverdue(!isReady, READY_LIMIT_MS) && !isReady;
  // No event reports refused tiles, but on Android a still map without them never says that it has loaded.
  const lacksTiles =
    useIsOverdue(Platform.OS === 'android' && !hasLoaded && !isMoving, TILE_LIMIT_MS) && !hasLoaded;
  useEffect(() => {
    if (isUnready) onTrouble('unready');
    else onTrouble(lacksTiles ? 'no_tiles' : undefined);
  }, [isUnready, lacksTiles, onTrouble]);

  useEffect(() => {
    const region = toRegion(camera, size);
    if (!isReady || shallow(region, shown.current)) return;
    shown.current = region;
    map.current?.animateToRegion(region, GLIDE_MS);
  }, [isReady, camera, size]);

  // A changed pin is a new marker, so that its picture is taken again.
  const markers = pins.map((pin) => (
    <PinMarker key={JSON.stringify(pin)} pin={pin} PinFace={PinFace} onPressPin={onPressPin} />
  ));
  const line = route && (
    <Polyline
      key="route"
      coordinates={route.places.map(toLatLng)}
      strokeColor={route.color}
      strokeWidth={3}
      lineDashPattern={DOTS}
    />
  );
  const features = useOrderOfArrival(line ? [line, ...markers] : markers);

  return (
    <MapView
      ref={map}
      provider={PROVIDER_GOOGLE}
      style={StyleSheet.absoluteFill}
      initialRegion={initialRegion}
      // Offline too: iOS mounts no pins until tiles start to draw, which with "none" they may never do.
      mapType="standard"
      userInterfaceStyle={dark ? 'dark' : 'light'}
      // The toolbar would send a householder's position to Google's directions.
      toolbarEnabled={false}
      moveOnMarkerPress={false}
      rotateEnabled={false}
      pitchEnabled={false}
      onMapReady={() => setIsReady(true)}
      onMapLoaded={() => setHasLoaded(true)}
      onRegionChangeStart={() => setIsMoving(true)}
      onRegionChangeComplete={(region, { isGesture }) => {
        setIsMoving(false);
        if (!isGesture) return;
        const moved = toCamera(region, size);
        shown.current = toRegion(moved, size);
        onMove(moved);
      }}
      onPress={({ nativeEvent }) => nativeEvent.action !== 'marker-press' && pressAt(nativeEvent.coordinate)}
      onPoiClick={({ nativeEvent }) => pressAt(nativeEvent.coordinate)}
    >
      {features}
    </MapView>
  );
}
