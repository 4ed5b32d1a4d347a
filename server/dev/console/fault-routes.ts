import { type Response, Router } from 'express';
import { z } from 'zod';
import { parseInput } from '../../src/http/route-handler.js';
import type { FakeCity } from '../fake-city/fake-city.js';
import { CITY_FAULT_NAMES } from '../fake-city/faults.js';
import { type FakeVision, MODEL_FAULTS } from '../fake-vision.js';

/** Null clears a fault; an omitted field leaves it unchanged. */
const faultUpdateSchema = z.strictObject({
  city: z.enum(CITY_FAULT_NAMES).nullish(),
  model: z.enum(MODEL_FAULTS).nullish(),
});

export function createFaultRouter(fakeCity: FakeCity, fakeVision: FakeVision): Router {
  function sendFaults(response: Response): void {
    response.json({ city: fakeCity.getFault(), model: fakeVision.getFault() });
  }

  return Router()
    .get('/api/faults', (_request, response) => sendFaults(response))
    .put('/api/faults', async (request, response) => {
      const { city, model } = parseInput(faultUpdateSchema, request.body);
      if (city !== undefined) {
        await fakeCity.setFault(city);
        fakeCity.releaseHangingCalls();
      }
      if (model !== undefined) fakeVision.setFault(model);
      sendFaults(response);
    });
}
