import { packTrack, unpackTrack } from '../sync/packing.js';

const PAGE_POINTS = 50;

const range = (from, to) => Array.from({ length: to - from }, (_, index) => from + index);

/**
 * A recording in a key-value `storage`. Full pages of points are written once. The head holds the
 * rest, so that a fix rewrites one small value however long the drive is.
 */
export function openJournal(storage, key) {
  const pageKey = (page) => `${key}/${page}`;
  let known = null;

  return {
    /** What is stored, unless it is what this journal last read or wrote. Another tab may have changed it. */
    async readNews() {
      const [head] = await storage.getMany([key]);
      if (head?.recording.id === known?.recording.id && head?.writes === known?.writes) return null;
      const pages = head
        ? [...(await storage.getMany(range(0, head.pages).map(pageKey))), head.tail]
        : [];
      const points = pages.flatMap((page) => unpackTrack(page ?? ''));
      known = head;
      return { recording: head?.recording ?? null, points };
    },

    /** The first `unchanged` points are as they were at the last write. */
    async write({ recording, points }, unchanged) {
      const packPage = (page) =>
        packTrack(points.slice(page * PAGE_POINTS, (page + 1) * PAGE_POINTS));
      // The last point can still move, so it never closes a page.
      const pages = Math.floor(Math.max(0, points.length - 1) / PAGE_POINTS);
      const firstStale = Math.min(pages, known?.pages ?? 0, Math.floor(unchanged / PAGE_POINTS));
      const head = { recording, pages, tail: packPage(pages), writes: (known?.writes ?? 0) + 1 };
      const stale = range(firstStale, pages).map((page) => [pageKey(page), packPage(page)]);
      await storage.write({ ...Object.fromEntries(stale), [key]: head });
      known = head;
    },

    async erase() {
      await storage.erase(await storage.keys(key));
      known = null;
    },
  };
}
