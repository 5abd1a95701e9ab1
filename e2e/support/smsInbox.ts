import { expect } from "@playwright/test";

import type { AppDriver } from "./AppDriver";
import type { InboxState, IncomingMessage } from "../../dev/sms/memorySmsInbox";

export const CAFE_ALERT = { sender: "VM-HDFCBK", body: "Rs 250.00 debited at CAFE MOCHA" };

export function deliverMessage({ page }: AppDriver, message: IncomingMessage) {
    return page.evaluate((value) => window.dinkhataDev.smsInbox.deliverMessage(value), message);
}

export function setInboxState({ page }: AppDriver, changes: Partial<InboxState>) {
    return page.evaluate((value) => window.dinkhataDev.smsInbox.store.setState(value), changes);
}

/** Opens a fresh install at the SMS permission screen, with `messages` in place of the sample inbox. */
export async function openTrackingSetup(app: AppDriver, messages: IncomingMessage[]) {
    await app.openApp();
    await app.page.evaluate((value) => window.dinkhataDev.smsInbox.replaceMessages(value), messages);
    await app.pressButton("Start");
}

/** Opens a fresh install, backfills `messages` and goes to Home. */
export async function openTrackedHome(app: AppDriver, messages: IncomingMessage[]) {
    await openTrackingSetup(app, messages);
    await app.pressButton("Turn on tracking");
    await app.pressButton("Continue");
    await expect(app.getButton("Chat")).toBeVisible();
}
