import express, { type Express } from "express";
import helmet from "helmet";

import { mealCollection } from "@dinkhata/domain/schemas/meal";
import { memoryCollection } from "@dinkhata/domain/schemas/memory";
import { transactionCollection } from "@dinkhata/domain/schemas/transaction";

import type { ServerDependencies } from "./dependencies";
import { createAccountRouter, createRegistrationRouter } from "./features/accounts/accountRoutes";
import { createBriefRouter } from "./features/briefs/briefRoutes";
import { createChatRouter } from "./features/chat/chatRoutes";
import { createHealthRouter } from "./features/health/healthRoutes";
import { createRecordRouter } from "./features/records/recordRoutes";
import { createVoiceRouter } from "./features/voice/voiceRoutes";
import { HttpError } from "./httpError";
import { createAuthentication } from "./middleware/authentication";
import { createErrorHandler } from "./middleware/errorHandler";
import { createAccountRateLimit } from "./middleware/rateLimits";
import { createRequestLog } from "./middleware/requestLog";
import { requireHttps } from "./middleware/requireHttps";

export function createApp(dependencies: ServerDependencies): Express {
    const { repositories, logger, config } = dependencies;
    const app = express();
    app.set("trust proxy", config.TRUSTED_PROXIES ?? false);
    app.set("etag", false);

    app.use(createRequestLog(logger));
    if (config.requiresHttps) app.use(requireHttps);
    app.use(helmet(), (_request, response, next) => {
        // The phone's HTTP cache would otherwise keep responses after "Delete all my data".
        response.set("Cache-Control", "no-store");
        next();
    });

    app.use(createHealthRouter(dependencies));
    app.use(createRegistrationRouter(dependencies));

    app.use(createAuthentication(repositories.accounts), createAccountRateLimit(config.REQUESTS_PER_MINUTE));
    app.use(createAccountRouter(dependencies));
    app.use(createRecordRouter(transactionCollection, repositories.transactions));
    app.use(createRecordRouter(mealCollection, repositories.meals));
    app.use(createRecordRouter(memoryCollection, repositories.memories));
    app.use(createBriefRouter(dependencies));
    app.use(createChatRouter(dependencies));
    app.use(createVoiceRouter(dependencies));

    app.use(() => {
        throw new HttpError(404, "not_found", "No route matches the method and path");
    });
    app.use(createErrorHandler(logger));
    return app;
}
