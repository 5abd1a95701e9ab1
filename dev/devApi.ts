import { setControls } from "./controls";
import { devNotifications } from "./notifications/devNotifications";
import { devSmsInbox } from "./sms/devSmsInbox";
import { indexedDbKeyValueStore } from "./standIns/browserStorage";

/** The control panel's functions, for browser tests and the console. */
export const devApi = {
    setControls,
    smsInbox: devSmsInbox,
    notifications: devNotifications,
    keyValueStore: indexedDbKeyValueStore,
};

declare global {
    interface Window {
        dinkhataDev: typeof devApi;
    }
}
