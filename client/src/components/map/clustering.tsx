import Supercluster from 'supercluster';
import { i18n } from '@/i18n';
import { type Camera, type Marker, MAX_ZOOM } from './camera';
import { CountPin } from './Pins';

const SPREAD_DEGREES = 0.00022;

/** Merges crowded markers. At the closest zoom, those at one address stand side by side instead. */
export function clustered(
  markers: Marker[],
  zoom: number,
  moveTo: (camera: Camera) => void,
): Marker[] {
  const crowd = markers.filter((marker) => marker.clusters);
  const loners = markers.filter((marker) => !marker.clusters);
  if (zoom >= MAX_ZOOM) {
    const spread = crowd.map((marker, index) => {
      const before = crowd
        .slice(0, index)
        .filter(({ lat, lng }) => lat === marker.lat && lng === marker.lng);
      return { ...marker, lng: marker.lng + before.length * SPREAD_DEGREES };
    });
    return [...spread, ...loners];
  }

  const index = new Supercluster<{ marker: Marker }, object>({
    radius: 76,
    maxZoom: MAX_ZOOM - 1,
  }).load(
    crowd.map((marker) => ({
      type: 'Feature',
      properties: { marker },
      geometry: { type: 'Point', coordinates: [marker.lng, marker.lat] },
    })),
  );
  const merged = index
    .getClusters([-180, -85, 180, 85], zoom)
    .map(({ properties, geometry }): Marker => {
      if ('marker' in properties) return properties.marker;
      const [lng = 0, lat = 0] = geometry.coordinates;
      const { cluster_id: id, point_count: count } = properties;
      return {
        id: `cluster-${id}`,
        lat,
        lng,
        label: i18n.t('cluster', { ns: 'map', count }),
        face: <CountPin count={count} />,
        onPress: () => moveTo({ lat, lng, zoom: index.getClusterExpansionZoom(id) }),
      };
    });
  return [...merged, ...loners];
}
