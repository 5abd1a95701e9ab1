import type { NextFunction, Request, Response } from "express";

import { HttpError } from "../httpError";

/** `request.secure` honours X-Forwarded-Proto only from the addresses in TRUSTED_PROXIES. */
export function requireHttps(request: Request, _response: Response, next: NextFunction): void {
    if (!request.secure) throw new HttpError(403, "https_required", "The server accepts only HTTPS requests");
    next();
}
