import { randomUUID } from "node:crypto";

import type { NewAccount } from "@dinkhata/domain/schemas/account";
import type { Memory } from "@dinkhata/domain/schemas/memory";
import type { Transaction } from "@dinkhata/domain/schemas/transaction";

import { buildTransaction } from "../support/records";
import type { TestServer } from "../support/testServer";

/** Creates an account with `transactions` and returns its chat operations. */
export async function createChatClient(
    server: TestServer,
    transactions: Partial<Transaction>[] = [],
    settings: Partial<NewAccount> = {},
) {
    const { client, accountId } = await server.createAccount(settings);
    await client
        .put("/transactions")
        .send({ items: transactions.map(buildTransaction) })
        .expect(200);
    const postMessage = (text: string, id: string = randomUUID()) => client.post("/chat").send({ id, text });
    const listMemories = async () =>
        ((await client.get("/memories")).body.items as Memory[]).filter(
            ({ deletedAt }) => deletedAt === null,
        );
    return {
        client,
        accountId,
        postMessage,
        listMemories,
        askQuestion: async (text: string): Promise<string> =>
            (await postMessage(text).expect(200)).body.reply.text,
        getThread: async () => (await client.get("/chat").expect(200)).body,
        async deleteMemories() {
            const deletedAt = "2030-01-01T00:00:00.000Z";
            const items = (await listMemories()).map((memory) => ({
                ...memory,
                updatedAt: deletedAt,
                deletedAt,
            }));
            await client.put("/memories").send({ items }).expect(200);
        },
    };
}
