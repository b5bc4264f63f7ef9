import { Router } from 'express';
import { checked } from '../middleware/input.js';
import { nearestQuerySchema, placeQuerySchema, routeQuerySchema } from '../schemas/maps.js';
import { basemapOf } from '../services/maps/basemap.js';
import { nearestPlace, searchPlaces } from '../services/places/search.js';
import { findRoutes } from '../services/routing/routes.js';

export default function mapsRouter({ maps }) {
  return Router()
    .get('/health', (_request, response) => {
      const building = maps.isBuilding() || undefined;
      response.json({ ok: true, map: { kind: maps.current().kind, building } });
    })
    .get('/routes', async (request, response) => {
      const trip = checked(routeQuerySchema, request.query);
      response.json({ routes: await findRoutes(maps.current(), trip) });
    })
    .get('/places', (request, response) => {
      const { q } = checked(placeQuerySchema, request.query);
      response.json({ places: searchPlaces(maps.current(), q) });
    })
    .get('/places/nearest', (request, response) => {
      const { at } = checked(nearestQuerySchema, request.query);
      response.json({ place: nearestPlace(maps.current(), at) });
    })
    .get('/basemap', (_request, response) => response.json(basemapOf(maps.current())));
}
