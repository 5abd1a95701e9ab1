import {
    type Collection,
    createPullResponseSchema,
    createPushResponseSchema,
    type PullResponse,
    type PushResponse,
    type SyncRecord,
} from "@dinkhata/domain/schemas/sync";

import type { HttpClient } from "./httpClient";

interface RecordApi {
    pushRecords(rows: readonly SyncRecord[]): Promise<PushResponse<SyncRecord>>;
    pullRecords(cursor: string): Promise<PullResponse<SyncRecord>>;
}

export function createRecordApi(client: HttpClient, { name, schema }: Collection<SyncRecord>): RecordApi {
    const path = `/${name}`;
    // Responses may carry fields that a later server version added.
    const recordSchema = schema.strip();
    const pushResponseSchema = createPushResponseSchema(recordSchema);
    const pullResponseSchema = createPullResponseSchema(recordSchema);
    // Only the fields that the API declares are copied, so a device-only field is never uploaded.
    const syncedFields = Object.keys(schema.shape) as (keyof SyncRecord)[];

    return {
        pushRecords(rows) {
            const items = rows.map((row) =>
                Object.fromEntries(syncedFields.map((field) => [field, row[field]])),
            );
            return client.sendRequest({
                method: "PUT",
                path,
                body: { items },
                responseSchema: pushResponseSchema,
            });
        },
        pullRecords(since) {
            return client.sendRequest({
                method: "GET",
                path,
                query: { since },
                responseSchema: pullResponseSchema,
            });
        },
    };
}
