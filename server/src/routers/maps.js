import { Router } from 'express';

export default function mapsRouter() {
  return Router();
}
