import { Router } from 'express';

export default function tollsRouter() {
  return Router();
}
