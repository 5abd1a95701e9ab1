export interface Notifications {
    cancelAll(): Promise<void>;
}
