import { Router } from 'express';
import { checked } from '../middleware/input.js';
import { priceQuerySchema } from '../schemas/prices.js';
import { searchObservations } from '../services/prices/search.js';
import { openPriceStore } from '../services/prices/store.js';

export default function pricesRouter({ config }) {
  const store = openPriceStore(config.dataDir);
  return Router().get('/prices', async (request, response) => {
    const query = checked(priceQuerySchema, request.query);
    response.json({ observations: searchObservations(await store.all(), query) });
  });
}
