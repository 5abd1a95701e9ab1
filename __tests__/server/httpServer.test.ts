import { EventEmitter, once } from "node:events";

import { startHttpServer } from "@dinkhata/server/httpServer";

it("finishes an active request during close and refuses new connections", async () => {
    const requests = new EventEmitter();
    const server = await startHttpServer((_request, response) => requests.emit("request", response), {
        HOST: "127.0.0.1",
        PORT: 0,
    });
    const clientResponse = fetch(server.url);
    const [serverResponse] = await once(requests, "request");

    const closing = server.close();
    await expect(fetch(server.url)).rejects.toThrow("fetch failed");
    serverResponse.end("complete");
    expect(await (await clientResponse).text()).toBe("complete");
    await closing;
});
