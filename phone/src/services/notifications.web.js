/** A closed page cannot schedule anything, so on the web the screens show these things themselves. */
export const CAN_NOTIFY = false;

export const askToNotify = async () => false;
export const notifyAt = async () => {};
export const cancelNotification = async () => {};
export const onNotificationTap = () => () => {};
