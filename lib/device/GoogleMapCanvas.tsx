import { useEffect, useState, type ReactNode } from 'react';
import { Platform, StyleSheet } from 'react-native';
import MapView, { Marker, PROVIDER_GOOGLE, type LatLng } from 'react-native-maps';

import { regionAround } from '@/lib/map/pins';
import type { MapCanvasProps } from '@/lib/services/map';

const TILE_LIMIT_MS = 10_000;

export function GoogleMapCanvas({
  pins,
  frame,
  blank,
  dark,
  onPressPin,
  onPressMap,
  onTiles,
}: MapCanvasProps): ReactNode {
  const [{ lat, lng, latSpan, lngSpan }] = useState(() => regionAround(frame));
  const [hasLoaded, setHasLoaded] = useState(false);
  const pressAt = ({ latitude, longitude }: LatLng): void => onPressMap({ lat: latitude, lng: longitude });

  // No event reports refused tiles, but on Android a map without them never says that it has loaded.
  useEffect(() => {
    if (hasLoaded) return onTiles(true);
    if (Platform.OS !== 'android') return undefined;
    const timer = setTimeout(() => onTiles(false), TILE_LIMIT_MS);
    return () => clearTimeout(timer);
  }, [hasLoaded, onTiles]);

  return (
    <MapView
      // Android reads the style only when the map is made.
      key={String(dark)}
      provider={PROVIDER_GOOGLE}
      style={StyleSheet.absoluteFill}
      initialRegion={{ latitude: lat, longitude: lng, latitudeDelta: latSpan, longitudeDelta: lngSpan }}
      mapType={blank ? 'none' : 'standard'}
      userInterfaceStyle={dark ? 'dark' : 'light'}
      // The toolbar would send a householder's position to Google's directions.
      toolbarEnabled={false}
      moveOnMarkerPress={false}
      onMapLoaded={() => setHasLoaded(true)}
      onPress={({ nativeEvent }) => nativeEvent.action !== 'marker-press' && pressAt(nativeEvent.coordinate)}
      onPoiClick={({ nativeEvent }) => pressAt(nativeEvent.coordinate)}
    >
      {pins.map((pin) => (
        <Marker
          key={pin.id}
          coordinate={{ latitude: pin.lat, longitude: pin.lng }}
          pinColor={pin.color}
          title={pin.label}
          onPress={() => onPressPin?.(pin.id)}
        />
      ))}
    </MapView>
  );
}
