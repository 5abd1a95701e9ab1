import { Router } from "express";
import { z } from "zod";

import { MAX_BATCH_SIZE } from "@dinkhata/domain/limits";
import type {
    Collection,
    PullResponse,
    PushResponse,
    PushResult,
    SyncRecord,
} from "@dinkhata/domain/schemas/sync";

import type { RecordRepository } from "./recordRepository";
import { describeValidationError, HttpError, parseRequest } from "../../httpError";
import { getAccount, getAccountSnapshot } from "../../middleware/authentication";
import { parseJsonBody } from "../../middleware/jsonBody";

const objectSchema = z.looseObject({});
const batchSchema = z.strictObject({ items: z.array(z.unknown()).max(MAX_BATCH_SIZE) });
const pullQuerySchema = z.strictObject({
    since: z
        .string()
        .regex(/^\d{0,15}$/, "Expected the nextCursor of an earlier response")
        .default(""),
});

/** The three sync routes of one collection. */
export function createRecordRouter<Row extends SyncRecord>(
    { name, schema }: Collection<Row>,
    repository: RecordRepository<Row>,
): Router {
    return Router()
        .put(`/${name}/:id`, parseJsonBody, async (request, response) => {
            const { id } = request.params;
            const body = { id, ...parseRequest(objectSchema, request.body) };
            if (body.id !== id)
                throw new HttpError(400, "invalid_request", "id: Differs from the id in the path");
            const [result] = await repository.putRecords(getAccount(response).id, [
                parseRequest(schema, body),
            ]);
            if (result?.status === "rejected")
                throw new HttpError(409, result.error.code, result.error.message);
            response.json(result?.record);
        })
        .put(`/${name}`, parseJsonBody, async (request, response) => {
            const parsedItems = parseRequest(batchSchema, request.body).items.map((item) =>
                schema.safeParse(item),
            );
            const validRecords = parsedItems.flatMap((item) => (item.success ? [item.data] : []));
            const writeResults = await repository.putRecords(getAccount(response).id, validRecords);
            const results = parsedItems.flatMap(({ error }) =>
                error ? [createInvalidResult(error)] : writeResults.splice(0, 1),
            );
            response.json({ results } satisfies PushResponse<Row>);
        })
        .get(`/${name}`, async (request, response) => {
            const afterSequence = Number(parseRequest(pullQuerySchema, request.query).since);
            const { account, lastSequences } = getAccountSnapshot(response);
            // Most pulls find nothing new, which the authentication query has already shown.
            const isUpToDate = afterSequence >= (lastSequences[name] ?? 0);
            const changes = isUpToDate
                ? []
                : await repository.listChanges(account.id, afterSequence, MAX_BATCH_SIZE + 1);
            const page = changes.slice(0, MAX_BATCH_SIZE);
            response.json({
                items: page.map((change) => change.record),
                nextCursor: String(page.at(-1)?.sequence ?? afterSequence),
                hasMore: changes.length > page.length,
            } satisfies PullResponse<Row>);
        });
}

function createInvalidResult(error: z.ZodError): PushResult<never> {
    return { status: "rejected", error: { code: "invalid_record", message: describeValidationError(error) } };
}
