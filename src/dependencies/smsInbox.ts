export type SmsInbox = object;
