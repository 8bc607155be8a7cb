import { addressEndpoints, type BaseMap } from '@aplomb/domain/addresses/endpoints';
import { useRemote } from '@/api/queries';
import { useSettled } from '@/context/useSettled';
import { boundsAround, type Camera, type Size } from './camera';

/** What our own map has to draw in a view. With no camera, nothing is asked for. */
export function useBaseMap(camera: Camera | null, size: Size): BaseMap | undefined {
  const bounds = useSettled(camera && Object.values(boundsAround(camera, size)).join(), 150);
  return useRemote(addressEndpoints.baseMap, bounds ? { bounds } : null, {
    keepPrevious: true,
    unchanging: true,
  }).data;
}
