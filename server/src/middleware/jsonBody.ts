import { json, type RequestHandler } from "express";

import { MAX_JSON_BODY_BYTES } from "@dinkhata/domain/limits";

export const parseJsonBody: RequestHandler = json({ limit: MAX_JSON_BODY_BYTES });
