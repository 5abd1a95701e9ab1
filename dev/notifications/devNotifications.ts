import type { Notifications } from "../../src/dependencies/notifications";

export const devNotifications: Notifications = { cancelAll: () => Promise.resolve() };
