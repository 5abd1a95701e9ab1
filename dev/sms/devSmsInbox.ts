import type { SmsInbox } from "../../src/dependencies/smsInbox";

export const devSmsInbox: SmsInbox = {};
