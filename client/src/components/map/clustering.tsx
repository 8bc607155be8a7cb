import Supercluster from 'supercluster';
import { i18n } from '@/i18n';
import { type Camera, type Marker, MAX_ZOOM } from './camera';
import { CountPin, PeoplePin } from './Pins';

const SPREAD_DEGREES = 0.00022;

const faces = { jobs: CountPin, people: PeoplePin };

function sideBySide(crowd: Marker[]): Marker[] {
  return crowd.map((marker, index) => {
    const before = crowd
      .slice(0, index)
      .filter(({ lat, lng }) => lat === marker.lat && lng === marker.lng);
    return { ...marker, lng: marker.lng + before.length * SPREAD_DEGREES };
  });
}

/** Merges crowded markers. At the closest zoom, those at one address stand side by side instead. */
export function clustered(
  markers: Marker[],
  zoom: number,
  moveTo: (camera: Camera) => void,
): Marker[] {
  const merged = (kind: keyof typeof faces): Marker[] => {
    const crowd = markers.filter((marker) => marker.mergesWith === kind);
    if (zoom >= MAX_ZOOM) return sideBySide(crowd);

    const Face = faces[kind];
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
    return index.getClusters([-180, -85, 180, 85], zoom).map(({ properties, geometry }) => {
      if ('marker' in properties) return properties.marker;
      const [lng = 0, lat = 0] = geometry.coordinates;
      const { cluster_id: id, point_count: count } = properties;
      return {
        id: `${kind}-${id}`,
        lat,
        lng,
        label: i18n.t(`${kind}Here`, { ns: 'map', count }),
        face: <Face count={count} />,
        onPress: () => moveTo({ lat, lng, zoom: index.getClusterExpansionZoom(id) }),
      };
    });
  };
  const loners = markers.filter((marker) => !marker.mergesWith);
  return [...merged('jobs'), ...merged('people'), ...loners];
}
