import { join } from "node:path";

/** Applies pending migrations in one transaction. Instances that start together wait on an advisory lock. */
export async function runMigrations(databaseUrl: string): Promise<void> {
    // The package is ESM only.
    const { runner } = await import("node-pg-migrate");
    await runner({
        databaseUrl,
        dir: join(__dirname, "../../migrations"),
        direction: "up",
        migrationsTable: "schema_migrations",
        advisoryLockMode: "wait",
        singleTransaction: true,
        log: () => undefined,
    });
}
