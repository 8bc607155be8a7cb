import { z } from 'zod';
import { endpoint } from '../api/endpoint';
import { latitude, longitude, requiredText } from '../api/fields';
import { pageOf, paging } from '../api/paging';
import { place } from './place';

const numbers = z
  .string()
  .max(100)
  .transform((typed) => typed.split(',').map(Number));
const point = numbers
  .pipe(z.tuple([latitude, longitude]))
  .transform(([lat, lng]) => ({ lat, lng }));
const lookUp = z.object({ q: requiredText(500), near: point.optional() });

const bounds = numbers
  .pipe(z.tuple([longitude, latitude, longitude, latitude]))
  .transform(([west, south, east, north]) => ({ west, south, east, north }));
export type Bounds = z.output<typeof bounds>;

const polylines = z.string().describe('Encoded polylines, with a space between each and the next');

const baseMap = z.object({
  /** Each country's outlines, cut to the bounds. */
  land: polylines,
  towns: z.array(
    z.object({ name: z.string(), lat: z.number(), lng: z.number(), population: z.number() }),
  ),
  mainStreets: polylines,
  sideStreets: polylines,
  /** The largest of them again, with their names. */
  namedStreets: z.array(z.object({ name: z.string(), lines: polylines })),
});
export type BaseMap = z.infer<typeof baseMap>;

export const addressEndpoints = {
  search: endpoint('get', '/geocode', {
    summary: 'List the places that an address may mean, best first',
    permission: 'signedIn',
    input: lookUp.extend(paging.shape),
    output: pageOf(place),
  }),
  locate: endpoint('get', '/geocode/best', {
    summary: 'Say where a site with this address would be placed, if anywhere',
    permission: 'signedIn',
    input: lookUp,
    output: z.object({ place: place.nullable() }),
  }),
  baseMap: endpoint('get', '/base-map', {
    summary: 'Read land, towns and streets within `west,south,east,north`',
    permission: 'signedIn',
    input: z.object({ bounds }),
    output: baseMap,
  }),
};
