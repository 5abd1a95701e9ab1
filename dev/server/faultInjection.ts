import { json, Router } from "express";

import { REQUEST_TIMEOUT_MS } from "@dinkhata/domain/limits";
import type { ServerClock } from "@dinkhata/server/dependencies";

import { SERVER_CONTROLS_PATH, serverControlsSchema } from "../serverControls";

/** Returns middleware that applies the control panel's switches, and a clock that follows its offset. */
export function createFaultInjection(): { router: Router; clock: ServerClock } {
    let controls = serverControlsSchema.parse({});

    const router = Router()
        .put(SERVER_CONTROLS_PATH, json(), (request, response) => {
            controls = serverControlsSchema.parse(request.body);
            response.json(controls);
        })
        .use((request, response, next) => {
            if (controls.isUnreachable) {
                request.socket.destroy();
            } else if (controls.isRateLimited) {
                const error = { code: "rate_limited", message: "isRateLimited=true in the dev controls" };
                response.status(429).set("Retry-After", "5").json({ error });
            } else if (controls.isSlow) {
                setTimeout(next, REQUEST_TIMEOUT_MS + 1000).unref();
            } else {
                next();
            }
        });

    return { router, clock: { getNow: () => new Date(Date.now() + controls.clockOffsetMs) } };
}
