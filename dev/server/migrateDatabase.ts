// Migrates the database whose address is the first argument. Jest cannot import node-pg-migrate.
import { runMigrations } from "@dinkhata/server/database/runMigrations";
import { exitWithError } from "@dinkhata/server/processLifecycle";

runMigrations(String(process.argv[2])).catch(exitWithError);
