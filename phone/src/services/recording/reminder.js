import { isPaused, stillDrivingAt } from '@fueltoll/core';
import text from '../../i18n';
import { cancelNotification, notifyAt, onNotificationTap } from '../notifications';

const ID = 'still-driving';
/** The time is rounded up to this, so that it is not scheduled anew on every fix. */
const STEP_MS = 30_000;

let scheduledFor;

/** "Still driving?" is scheduled ahead and put off as the car moves, since with no fixes nothing wakes the app. */
export async function updateReminder(recording) {
  const running = recording && !isPaused(recording);
  const at = running ? Math.ceil(stillDrivingAt(recording) / STEP_MS) * STEP_MS : null;
  if (at === scheduledFor) return;
  scheduledFor = at;
  const { title, message: body } = text.drive.stillDriving;
  if (!running) await cancelNotification(ID);
  else if (at > Date.now()) await notifyAt({ id: ID, at, title, body });
}

export const onReminderTap = (listener) => onNotificationTap(ID, listener);
