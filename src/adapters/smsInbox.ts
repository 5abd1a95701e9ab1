import type { SmsInbox } from "../dependencies/smsInbox";

export function createSmsInbox(): SmsInbox {
    return {};
}
