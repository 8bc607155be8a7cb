import { AdvancedMarker, APIProvider, Map as BrowserMap } from '@vis.gl/react-google-maps';
import type { ReactNode } from 'react';
import type { SurfaceProps } from '@/components/map/camera';
import { useSession } from '@/context/session';

export default function GoogleMap({
  apiKey,
  size,
  camera: { lat, lng, zoom },
  markers,
  onCamera,
  onPressAt,
}: SurfaceProps & { apiKey: string }): ReactNode {
  const { googleMapId } = useSession().server;
  return (
    <APIProvider apiKey={apiKey}>
      <BrowserMap
        style={size}
        mapId={googleMapId}
        renderingType="RASTER"
        center={{ lat, lng }}
        zoom={zoom}
        disableDefaultUI
        clickableIcons={false}
        gestureHandling="greedy"
        onCameraChanged={({ detail }) => onCamera({ ...detail.center, zoom: detail.zoom })}
        onClick={({ detail }) => detail.latLng && onPressAt?.(detail.latLng)}
      >
        {markers.map((marker) => (
          <AdvancedMarker
            key={marker.id}
            title={marker.label}
            position={{ lat: marker.lat, lng: marker.lng }}
            anchorTop="-50%"
            onClick={marker.onPress}
          >
            {marker.face}
          </AdvancedMarker>
        ))}
      </BrowserMap>
    </APIProvider>
  );
}
