import { Router } from 'express';

export default function sharePageRouter() {
  return Router();
}
