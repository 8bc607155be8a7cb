import { encode } from '@googlemaps/polyline-codec';
import { projectionOf } from './camera';
import { placeLabels } from './labels';

const size = { width: 400, height: 400 };
const camera = { lat: 48.86, lng: 2.37, zoom: 18 };
const eastward = (name, lat) => ({
  name,
  lines: encode([
    [lat, 2.36],
    [lat, 2.4],
  ]),
});

test('a street that runs far past the view is named where it shows', () => {
  const namedStreets = [eastward('Boulevard Voltaire', 48.86), eastward('Rue Lointaine', 48.87)];
  expect(
    placeLabels({ towns: [], namedStreets }, projectionOf(camera, size), camera.zoom, size),
  ).toMatchObject([{ text: 'Boulevard Voltaire', x: 200, y: expect.closeTo(200), angle: 0 }]);
});
