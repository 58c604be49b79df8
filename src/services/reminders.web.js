// A closed page cannot schedule a notification, so Settings says that reminders need the phone app.

export const isSupported = false;

export const listen = () => () => {};
