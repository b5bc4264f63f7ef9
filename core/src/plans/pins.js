import { ascending } from '../basics/lists.js';

/** The pinned plans by `order`, a list of ids. Those it lacks come last, oldest first. */
export function pinsInOrder(plans, order = []) {
  const places = new Map(order.map((id, place) => [id, place]));
  const placeOf = ({ id }) => places.get(id) ?? order.length;
  return plans
    .filter(({ pinned }) => pinned)
    .sort((a, b) => placeOf(a) - placeOf(b) || ascending(a.updatedAt, b.updatedAt));
}

/** The order with one pin moved by some steps, up if they are negative. */
export function orderAfterMove(pins, id, steps) {
  const order = pins.map((pin) => pin.id);
  const from = order.indexOf(id);
  order.splice(Math.max(0, from + steps), 0, ...order.splice(from, 1));
  return order;
}
