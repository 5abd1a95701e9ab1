import { buffer } from "node:stream/consumers";

import { startHttpServer } from "@dinkhata/server/httpServer";

export const NETWORK_FAULTS = [
    "dropRequest",
    "dropResponse",
    "delayRequest",
    "status429",
    "status500",
    "status502AfterCommit",
];

/** Forwards requests to `targetUrl`, and applies the next entry of `faults` to each. */
export async function startFaultProxy(targetUrl) {
    const proxy = {
        faults: [],
        /** Requests that the client saw fail, and that can still reach the server later. */
        delayedRequests: [],
        /** Awaited after the server has processed the next push and before the client gets the response. */
        onNextPush: undefined,
    };

    async function handleRequest(request, response) {
        const { method, url, headers } = request;
        const body = await buffer(request);
        async function forwardRequest() {
            const result = await fetch(targetUrl + url, {
                method,
                headers: { authorization: headers.authorization ?? "", "content-type": "application/json" },
                body: body.length > 0 ? body : undefined,
            });
            return { status: result.status, text: await result.text() };
        }

        const fault = proxy.faults.shift();
        if (fault === "delayRequest") proxy.delayedRequests.push(forwardRequest);
        if (fault === "delayRequest" || fault === "dropRequest") return response.destroy();
        if (fault === "status429") return response.writeHead(429, { "retry-after": "1" }).end();
        if (fault === "status500") return response.writeHead(500).end();

        const { status, text } = await forwardRequest();
        if (method === "PUT") {
            const { onNextPush } = proxy;
            proxy.onNextPush = undefined;
            await onNextPush?.();
        }
        if (fault === "dropResponse") return response.destroy();
        if (fault === "status502AfterCommit") return response.writeHead(502).end();
        response.writeHead(status, { "content-type": "application/json" }).end(text);
    }

    return Object.assign(proxy, await startHttpServer(handleRequest, { HOST: "127.0.0.1", PORT: 0 }));
}
