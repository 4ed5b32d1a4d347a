import { keepPreviousData, useQuery } from '@tanstack/react-query';

import { httpClient } from '@/api/client';

import type { Projection, Size } from './projection';

/** Bounds are rounded outward to this grid, so that a small pan needs no new request. */
const CELLS_PER_DEGREE = 200;

interface Street {
  name: string;
  points: [lng: number, lat: number][];
}

export function useStreets(projection: Projection, { width, height }: Size): Street[] {
  const southWest = projection.convertToPosition({ x: 0, y: height });
  const northEast = projection.convertToPosition({ x: width, y: 0 });
  const params = {
    minLat: Math.floor(southWest.lat * CELLS_PER_DEGREE) / CELLS_PER_DEGREE,
    minLng: Math.floor(southWest.lng * CELLS_PER_DEGREE) / CELLS_PER_DEGREE,
    maxLat: Math.ceil(northEast.lat * CELLS_PER_DEGREE) / CELLS_PER_DEGREE,
    maxLng: Math.ceil(northEast.lng * CELLS_PER_DEGREE) / CELLS_PER_DEGREE,
  };
  const { data } = useQuery({
    queryKey: ['dev-streets', params],
    queryFn: async () =>
      (await httpClient.get<{ items: Street[] }>('/api/streets', { params })).data,
    placeholderData: keepPreviousData,
    networkMode: 'offlineFirst',
    staleTime: Infinity,
  });
  return data?.items ?? [];
}
