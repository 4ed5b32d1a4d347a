import express from 'express';
import supertest from 'supertest';
import { expect, it } from 'vitest';
import { createStreetGrid } from '../../dev/street-grid.js';
import { createStreetRouter } from '../../dev/street-routes.js';

const api = supertest(express().use(createStreetRouter(createStreetGrid())));

it('returns a street that crosses the bounds with no point inside them', async () => {
  const bounds = { minLat: 37.7608, maxLat: 37.7609, minLng: -122.4218, maxLng: -122.4212 };

  const { body } = await api.get('/api/streets').query(bounds);

  expect(body.items).toMatchObject([{ name: 'Valencia St' }]);
});
