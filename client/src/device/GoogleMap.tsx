import { type ReactNode, useEffect, useRef } from 'react';
import NativeMap, { Marker, PROVIDER_GOOGLE } from 'react-native-maps';
import type { SurfaceProps } from '@/components/map/camera';

/** A phone's key is built into the app, so `apiKey` is the browser's alone. */
export default function GoogleMap({
  size,
  camera: { lat, lng, zoom },
  markers,
  onCamera,
  onPressAt,
}: SurfaceProps & { apiKey: string }): ReactNode {
  const map = useRef<NativeMap>(null);
  useEffect(
    () => map.current?.setCamera({ center: { latitude: lat, longitude: lng }, zoom }),
    [lat, lng, zoom],
  );

  const report = async (): Promise<void> => {
    const seen = await map.current?.getCamera();
    if (seen)
      onCamera({ lat: seen.center.latitude, lng: seen.center.longitude, zoom: seen.zoom ?? zoom });
  };
  return (
    <NativeMap
      ref={map}
      style={size}
      provider={PROVIDER_GOOGLE}
      rotateEnabled={false}
      pitchEnabled={false}
      toolbarEnabled={false}
      moveOnMarkerPress={false}
      initialCamera={{ center: { latitude: lat, longitude: lng }, zoom, heading: 0, pitch: 0 }}
      onRegionChangeComplete={(_region, { isGesture }) => isGesture && report()}
      onPress={({ nativeEvent: { coordinate } }) =>
        onPressAt?.({ lat: coordinate.latitude, lng: coordinate.longitude })
      }
    >
      {markers.map((marker) => (
        <Marker
          key={marker.id}
          accessibilityLabel={marker.label}
          coordinate={{ latitude: marker.lat, longitude: marker.lng }}
          anchor={{ x: 0.5, y: 0.5 }}
          onPress={marker.onPress}
        >
          {marker.face}
        </Marker>
      ))}
    </NativeMap>
  );
}
