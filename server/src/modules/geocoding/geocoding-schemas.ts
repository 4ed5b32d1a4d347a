import { z } from 'zod';

export const addressSchema = z
  .object({
    address: z.string().nullable().describe('The house number is interpolated'),
    neighborhood: z.string().nullable(),
    district: z.int().nullable().describe('The supervisor district'),
  })
  .meta({ id: 'Address' });

export const addressMatchSchema = z
  .object({ address: z.string(), lat: z.number(), lng: z.number() })
  .meta({ id: 'AddressMatch' });

export type Address = z.output<typeof addressSchema>;
export type AddressMatch = z.output<typeof addressMatchSchema>;
