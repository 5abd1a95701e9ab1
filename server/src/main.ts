import { loadConfig } from "./config";
import { createApp } from "./createApp";
import { createPostgresRepositories } from "./database/createPostgresRepositories";
import { createPool } from "./database/pool";
import { runMigrations } from "./database/runMigrations";
import { createAssistant } from "./features/chat/createAssistant";
import { createSpeechRecognizer } from "./features/voice/createSpeechRecognizer";
import { startHttpServer } from "./httpServer";
import { createLogger } from "./logger";
import { exitWithError, waitForShutdownSignal } from "./processLifecycle";

async function main(): Promise<void> {
    const config = loadConfig(process.env, { requiresHttps: true });
    const logger = createLogger(config.LOG_LEVEL);
    await runMigrations(config.DATABASE_URL);
    const pool = createPool(config, logger);
    const speechRecognizer = createSpeechRecognizer(config, logger);

    const app = createApp({
        repositories: createPostgresRepositories(pool),
        clock: { getNow: () => new Date() },
        speechRecognizer,
        assistant: createAssistant(config),
        logger,
        config,
    });
    const server = await startHttpServer(app, config);
    logger.info({ url: server.url }, "listening");

    await waitForShutdownSignal();
    logger.info("shutting down");
    await server.close();
    await speechRecognizer.close();
    await pool.end();
}

main().catch(exitWithError);
