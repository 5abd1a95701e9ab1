import { join } from "node:path";

import { Client } from "pg";

import { REQUEST_TIMEOUT_MS } from "@dinkhata/domain/limits";

import { toConfigError } from "../config";

/** Applies pending migrations in one transaction. Instances that start together wait on an advisory lock. */
export async function runMigrations(databaseUrl: string): Promise<void> {
    // The package is ESM only.
    const { runner } = await import("node-pg-migrate");
    try {
        // The runner's own client has no connection timeout and prints a stack trace when it fails.
        const client = new Client({
            connectionString: databaseUrl,
            connectionTimeoutMillis: REQUEST_TIMEOUT_MS,
        });
        await client.connect();
        await runner({
            dbClient: client,
            dir: join(__dirname, "../../migrations"),
            direction: "up",
            migrationsTable: "schema_migrations",
            advisoryLockMode: "wait",
            singleTransaction: true,
            log: () => undefined,
        }).finally(() => client.end());
    } catch (error) {
        throw toConfigError("DATABASE_URL", error);
    }
}
