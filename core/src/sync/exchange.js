const USUAL_BATCH = 200;
/** Small enough to upload within the 15 s time-out on a weak connection. */
const TRACK_A_BATCH = 200_000;

const TOO_LARGE = 413;
const UNREADABLE = 400;

const refusalOf = (changes, cursor, { message }) => ({
  cursor,
  more: true,
  changes: [],
  results: changes.map(({ type, record }) => ({
    type,
    id: record.id,
    status: 'refused',
    error: { message },
  })),
});

/**
 * Sends the queue and takes in what others changed, until both are done. `post` makes one call to
 * `/sync`. When it fails this rejects, with the queue intact, and can be run again at any time.
 */
export async function syncReplica(replica, post) {
  let most = USUAL_BATCH;
  for (;;) {
    const { cursor, units, last } = await replica.outgoing(most, TRACK_A_BATCH);
    const changes = units.flat();
    let answer;
    try {
      answer = await post({ cursor, changes, packed: true, withLost: true });
    } catch (error) {
      if (units.length === 0 || ![TOO_LARGE, UNREADABLE].includes(error.status)) throw error;
      most = units.length > 1 ? Math.floor(units.length / 2) : USUAL_BATCH;
      if (units.length > 1) continue;
      answer = refusalOf(changes, cursor, error);
    }
    await replica.receive(changes, answer);
    if (last && !answer.more && !answer.restarted) return;
  }
}
