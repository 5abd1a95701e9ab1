import { Router } from "express";

import type { ServerDependencies } from "../../dependencies";
import { HttpError } from "../../httpError";

export function createHealthRouter({ repositories, speechRecognizer }: ServerDependencies): Router {
    return Router().get("/health", async (_request, response) => {
        await repositories.checkConnection().catch((cause: unknown) => {
            throw new HttpError(503, "database_unavailable", "The database does not answer", { cause });
        });
        if (!speechRecognizer.isReady()) {
            throw new HttpError(503, "speech_unavailable", "The speech recognizer has not loaded");
        }
        response.json({ status: "ok" });
    });
}
