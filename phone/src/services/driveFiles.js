import { driveToGpx } from '@fueltoll/core';
import { lightFormat } from 'date-fns/lightFormat';
import { shareFile, shareTextFile } from './files';
import { pictureOf } from './picture';

const nameOf = ({ startAt }, extension) =>
  `drive-${lightFormat(new Date(startAt), 'yyyy-MM-dd-HHmm')}.${extension}`;

export const shareGpx = (drive) =>
  shareTextFile({
    name: nameOf(drive, 'gpx'),
    text: driveToGpx(drive),
    mimeType: 'application/gpx+xml',
  });

/** Shares a picture of the view that `ref` holds. */
export async function shareCard(drive, ref) {
  const uri = await pictureOf(ref);
  await shareFile({ name: nameOf(drive, 'png'), uri, mimeType: 'image/png' });
}
