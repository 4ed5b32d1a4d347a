import { z } from 'zod';
import { roundDegrees } from '../coordinates.js';
import type { Position } from '../street-index.js';

/** [lng, lat] in the Bay Area. The bounds reject swapped axes and projected coordinates. */
export const cityPositionSchema = z
  .tuple([z.number(), z.number()], z.number())
  .refine(([lng, lat]) => lng > -124 && lng < -121 && lat > 37 && lat < 39, {
    error: ({ input }) =>
      `${JSON.stringify(input)} is not a WGS 84 longitude and latitude near San Francisco`,
  })
  .transform(([lng, lat]): Position => [roundDegrees(lng), roundDegrees(lat)]);
