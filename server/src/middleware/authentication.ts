import type { RequestHandler, Response } from "express";

import type { Account } from "@dinkhata/domain/schemas/account";

import {
    AccountNotFoundError,
    type AccountRepository,
    type AccountSnapshot,
} from "../features/accounts/accountRepository";
import { hashToken } from "../features/accounts/tokens";

export function createAuthentication(accounts: AccountRepository): RequestHandler {
    return async (request, response, next) => {
        const token = /^Bearer (\S+)$/i.exec(request.headers.authorization ?? "")?.[1];
        const snapshot = token && (await accounts.findByTokenHash(hashToken(token)));
        if (!snapshot) throw new AccountNotFoundError();
        response.locals.accountSnapshot = snapshot;
        next();
    };
}

/** Valid only in handlers mounted after `createAuthentication`. */
export function getAccountSnapshot(response: Response): AccountSnapshot {
    return response.locals.accountSnapshot as AccountSnapshot;
}

export function getAccount(response: Response): Account {
    return getAccountSnapshot(response).account;
}
