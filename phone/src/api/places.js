import { placeKey } from '@fueltoll/core';
import client from './client';

const ask = async (path, params, signal) =>
  (await client.get(path, { params, signal, anonymous: true })).data;

export const searchPlaces = async (q, signal) => (await ask('/places', { q }, signal)).places;

export const fetchNearestPlace = async (point) =>
  (await ask('/places/nearest', { at: placeKey(point) })).place;
