import { cancelAllScheduledNotificationsAsync } from "expo-notifications";

import type { Notifications } from "../dependencies/notifications";

export function createNotifications(): Notifications {
    return { cancelAll: cancelAllScheduledNotificationsAsync };
}
