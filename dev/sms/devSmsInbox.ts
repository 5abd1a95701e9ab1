import { createMemorySmsInbox, type InboxState, type MemorySmsInbox } from "./memorySmsInbox";
import { generateSampleInbox } from "./sampleInbox";
import { controlsStore } from "../controls";
import { controlledClock } from "../standIns/controlledDevice";

const STORAGE_KEY = "dev:smsInbox";
/** Makes the backfill of the sample inbox last long enough to see its progress. */
const SAMPLE_READ_DELAY_MS = 80;

const inbox = createMemorySmsInbox(controlledClock);
const storedState = localStorage.getItem(STORAGE_KEY);
inbox.store.subscribe((state) => localStorage.setItem(STORAGE_KEY, JSON.stringify(state)));
if (storedState === null) {
    inbox.store.setState({ isPermissionGranted: false, readDelayMs: SAMPLE_READ_DELAY_MS });
    inbox.replaceMessages(generateSampleInbox(controlledClock.getNow(), controlledClock.getTimezone()));
} else {
    inbox.store.setState(JSON.parse(storedState) as InboxState);
}

/** The phone's inbox in a browser. As on a phone, the app hears of no arrival while it is in the background. */
export const devSmsInbox: MemorySmsInbox = {
    ...inbox,
    subscribe: (listener) =>
        inbox.subscribe((sender) => {
            if (!controlsStore.getState().isInBackground) listener(sender);
        }),
};
