import { z } from "zod";

import {
    type Account,
    accountSchema,
    type AccountSettings,
    type Credentials,
    credentialsSchema,
    type NewAccount,
} from "@dinkhata/domain/schemas/account";

import { getApiErrorDetails } from "./apiError";
import type { HttpClient } from "./httpClient";

export function postAccount(client: HttpClient, body: NewAccount): Promise<Credentials> {
    return client.sendRequest({ method: "POST", path: "/accounts", body, responseSchema: credentialsSchema });
}

/** Resolves to undefined when `token` belongs to no account. */
export async function findCredentials(
    anonymousClient: HttpClient,
    token: string,
): Promise<Credentials | undefined> {
    try {
        const headers = { Authorization: `Bearer ${token}` };
        const { id } = await anonymousClient.sendRequest({
            method: "GET",
            path: "/accounts/me",
            headers,
            responseSchema: accountSchema,
        });
        return { accountId: id, token };
    } catch (error) {
        if (getApiErrorDetails(error)?.code !== "unauthorized") throw error;
    }
}

export function patchAccount(client: HttpClient, body: Partial<AccountSettings>): Promise<Account> {
    return client.sendRequest({ method: "PATCH", path: "/accounts/me", body, responseSchema: accountSchema });
}

export async function deleteAccount(client: HttpClient): Promise<void> {
    await client.sendRequest({ method: "DELETE", path: "/accounts/me", responseSchema: z.literal("") });
}
