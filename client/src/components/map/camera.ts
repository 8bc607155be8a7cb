import type { Bounds } from '@aplomb/domain/addresses/endpoints';
import type { Point } from '@aplomb/domain/addresses/place';
import { geoMercator, type GeoProjection } from 'd3-geo';
import type { ReactElement } from 'react';

/** `zoom` is the usual web scale: the world is 256 points wide at 0, and doubles with each step. */
export interface Camera extends Point {
  zoom: number;
}

export interface Size {
  width: number;
  height: number;
}

export interface Marker extends Point {
  id: string;
  label: string;
  /** Drawn centred on the point. */
  face: ReactElement;
  /** Its kind, if it may merge with others of that kind when they crowd. */
  mergesWith?: 'jobs' | 'people';
  onPress?(): void;
}

/** What our own map and Google's both take. */
export interface SurfaceProps {
  size: Size;
  camera: Camera;
  markers: Marker[];
  onCamera(camera: Camera): void;
  onPressAt?(point: Point): void;
}

const WORLD_SCALE = 256 / (2 * Math.PI);
export const MAX_ZOOM = 18;
const FIT_MARGIN = 70;
const CLEAR_OF_BUTTONS = 84;
const europe: Camera = { lat: 47.5, lng: 4, zoom: 5 };

export function zoomed(camera: Camera, steps: number): Camera {
  return { ...camera, zoom: Math.min(MAX_ZOOM, Math.max(4, camera.zoom + steps)) };
}

export function projectionOf({ lat, lng, zoom }: Camera, { width, height }: Size): GeoProjection {
  return geoMercator()
    .center([lng, lat])
    .scale(WORLD_SCALE * 2 ** zoom)
    .translate([width / 2, height / 2]);
}

export function toScreen(projection: GeoProjection, { lat, lng }: Point): [number, number] {
  return projection([lng, lat]) ?? [0, 0];
}

export function toPoint(projection: GeoProjection, x: number, y: number): Point {
  const [lng, lat] = projection.invert?.([x, y]) ?? [0, 0];
  return { lat: Math.max(-80, Math.min(80, lat)), lng };
}

/** A lone point is shown at `loneZoom`: by default, far enough out to see the towns around it. */
export function cameraFitting(points: Point[], size: Size, loneZoom = 11): Camera {
  const [first] = points;
  if (!first) return europe;
  if (points.every(({ lat, lng }) => lat === first.lat && lng === first.lng))
    return { lat: first.lat, lng: first.lng, zoom: loneZoom };

  const margin = Math.min(FIT_MARGIN, size.width / 6, size.height / 6);
  const coordinates = points.map(({ lat, lng }) => [lng, lat]);
  const fitted = geoMercator().fitExtent(
    [
      [margin, margin],
      [size.width - Math.max(margin, CLEAR_OF_BUTTONS), size.height - margin],
    ],
    { type: 'MultiPoint', coordinates },
  );
  return {
    ...toPoint(fitted, size.width / 2, size.height / 2),
    zoom: Math.min(15, Math.log2(fitted.scale() / WORLD_SCALE)),
  };
}

/** The view, widened to a coarse grid so that small moves ask for nothing new. */
export function boundsAround(camera: Camera, size: Size): Bounds {
  const cell = 360 / 2 ** Math.floor(camera.zoom);
  const halfWidth = (size.width / 512) * (360 / 2 ** camera.zoom);
  const latitudeAt = (y: number): number => toPoint(projectionOf(camera, size), 0, y).lat;
  const below = (degrees: number, limit: number): number =>
    Math.max(-limit, Math.floor(degrees / cell - 0.5) * cell);
  const above = (degrees: number, limit: number): number => -below(-degrees, limit);
  return {
    west: below(camera.lng - halfWidth, 180),
    south: below(latitudeAt(size.height), 80),
    east: above(camera.lng + halfWidth, 180),
    north: above(latitudeAt(0), 80),
  };
}
