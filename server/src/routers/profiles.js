import { Router } from 'express';

export default function profilesRouter() {
  return Router();
}
