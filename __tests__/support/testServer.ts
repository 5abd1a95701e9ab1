import supertest from "supertest";

import type { Credentials, NewAccount } from "@dinkhata/domain/schemas/account";
import { loadConfig } from "@dinkhata/server/config";
import { createApp } from "@dinkhata/server/createApp";
import { createPostgresRepositories } from "@dinkhata/server/database/createPostgresRepositories";
import { createPool } from "@dinkhata/server/database/pool";
import type { ServerDependencies } from "@dinkhata/server/dependencies";
import { createAssistant } from "@dinkhata/server/features/chat/createAssistant";
import type { SpeechRecognizer } from "@dinkhata/server/features/voice/speechRecognizer";
import { startHttpServer } from "@dinkhata/server/httpServer";
import { createLogger } from "@dinkhata/server/logger";

import { createTestClock } from "./testClock";
import {
    createInMemoryRepositories,
    UNUSED_DATABASE_URL,
} from "../../dev/server/inMemory/createInMemoryRepositories";

export const BACKENDS = ["postgres", "inMemory"] as const;

/** Detects no speech and loads no model. Voice tests pass a recognizer in `overrides`. */
const speechRecognizer: SpeechRecognizer = {
    isReady: () => true,
    transcribeRecording: async () => [],
    close: async () => {},
};

interface TestServerOptions {
    /** "postgres" is available in *.postgres.test.ts files. */
    backend?: (typeof BACKENDS)[number];
    environment?: Record<string, string>;
    overrides?: Partial<ServerDependencies>;
}

export type TestServer = Awaited<ReturnType<typeof startTestServer>>;

/** Starts the real app on a free loopback port. */
export async function startTestServer({
    backend = "inMemory",
    environment,
    overrides,
}: TestServerOptions = {}) {
    const databaseUrl = backend === "postgres" ? process.env.TEST_DATABASE_URL : UNUSED_DATABASE_URL;
    const config = loadConfig(
        {
            DATABASE_URL: databaseUrl,
            HOST: "127.0.0.1",
            PORT: "0",
            ACCOUNTS_PER_HOUR: "1000000",
            ...environment,
        },
        { requiresHttps: false },
    );
    const logLines: string[] = [];
    const logger = createLogger(config.LOG_LEVEL, { write: (line) => logLines.push(line) });
    const pool = createPool(config, logger);
    const repositories =
        backend === "postgres" ? createPostgresRepositories(pool) : createInMemoryRepositories();
    const clock = createTestClock();
    const assistant = createAssistant(config);
    const server = await startHttpServer(
        createApp({ repositories, clock, speechRecognizer, assistant, logger, config, ...overrides }),
        config,
    );

    return {
        url: server.url,
        clock,
        logLines,
        pool,
        repositories,
        anonymousClient: supertest.agent(server.url),
        async createAccount(settings: Partial<NewAccount> = {}) {
            const response = await supertest(server.url)
                .post("/accounts")
                .send({ timezone: "Asia/Kolkata", ...settings })
                .expect(201);
            const credentials = response.body as Credentials;
            return {
                ...credentials,
                client: supertest.agent(server.url).auth(credentials.token, { type: "bearer" }),
            };
        },
        async close() {
            await server.close();
            await pool.end();
        },
    };
}
