import { day, pesos } from '../format';

const reasons = {
  level: 'A phone cannot tell an elevated road from the road beneath it.',
  booth: 'The booths passed do not show both ends for certain.',
  openEnd: 'It starts or ends away from a plaza, so the nearest one is used.',
  summed: 'No table lists this pair, so its parts are added up.',
  standIn: 'No table lists this pair, so a neighbouring plaza’s fare is used.',
  flat: 'The flat fare for this part of the road.',
  unconfirmed: 'Reported, but not found in an operator’s table.',
  noFare: 'No published fare was found, so the total is incomplete.',
};

const fare = (amount) => (amount == null ? 'fare unknown' : pesos(amount));

export default {
  bases: { official: 'Official', estimated: 'Estimated', user: 'Typed by you' },
  trip: ({ entryName, exitName, expressway }) =>
    entryName && exitName ? `${entryName} to ${exitName}` : (expressway ?? 'Toll'),
  road: ({ entryName, expresswayName }) => entryName && expresswayName,
  fare,
  fareOf: (date) => `Fare of ${day(date)}`,
  why: (crossing) => reasons[crossing.fare == null ? 'noFare' : crossing.reason],
  byAccount: 'By RFID account',
  owed: ({ total, incomplete }) => (incomplete && total ? `at least ${fare(total)}` : fare(total)),
  checkStatement: 'Estimated tolls can differ from what is charged. Check your toll statement.',
  unreadable: 'The server’s toll tables need a newer version of the app.',
};
