export const SYNC_STATE_LABELS = { pending: "Pending", synced: "Synced", failed: "Failed" } as const;
