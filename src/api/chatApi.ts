import {
    type ChatRequest,
    type ChatResponse,
    chatResponseSchema,
    type ChatThread,
    chatThreadSchema,
} from "@dinkhata/domain/schemas/chat";

import type { HttpClient } from "./httpClient";

export function getChatThread(client: HttpClient): Promise<ChatThread> {
    return client.sendRequest({ method: "GET", path: "/chat", responseSchema: chatThreadSchema });
}

export function postChatMessage(client: HttpClient, body: ChatRequest): Promise<ChatResponse> {
    return client.sendRequest({ method: "POST", path: "/chat", body, responseSchema: chatResponseSchema });
}
