import { execFileSync } from "node:child_process";

import { createTemporaryDatabase } from "../../dev/server/localDatabase";

export default async function setUpDatabase() {
    const databaseUrl = await createTemporaryDatabase();
    execFileSync(process.execPath, ["--import", "tsx", "dev/server/migrateDatabase.ts", databaseUrl]);
    process.env.TEST_DATABASE_URL = databaseUrl;
}
