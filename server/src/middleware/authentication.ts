import type { RequestHandler, Response } from "express";

import type { Account } from "@dinkhata/domain/schemas/account";

import { AccountNotFoundError, type AccountRepository } from "../features/accounts/accountRepository";
import { hashToken } from "../features/accounts/tokens";

export function createAuthentication(accounts: AccountRepository): RequestHandler {
    return async (request, response, next) => {
        const token = /^Bearer (\S+)$/i.exec(request.headers.authorization ?? "")?.[1];
        const account = token && (await accounts.findByTokenHash(hashToken(token)));
        if (!account) throw new AccountNotFoundError();
        response.locals.account = account;
        next();
    };
}

/** Valid only in handlers mounted after `createAuthentication`. */
export function getAccount(response: Response): Account {
    return response.locals.account as Account;
}
