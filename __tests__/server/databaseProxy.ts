import { once } from "node:events";
import { connect, createServer, type Socket } from "node:net";

import { Client } from "pg";

/** A loopback TCP proxy in front of the test database, which drops connections on demand. */
export async function startDatabaseProxy() {
    const { host, port } = new Client({ connectionString: process.env.TEST_DATABASE_URL });
    const databaseAddress = host.startsWith("/") ? { path: `${host}/.s.PGSQL.${port}` } : { host, port };
    const clientSockets = new Set<Socket>();
    let isAvailable = true;
    let commitFault: "request" | "response" | undefined;

    const server = createServer((clientSocket) => {
        if (!isAvailable) return clientSocket.destroy();
        const databaseSocket = connect(databaseAddress);
        let activeFault: typeof commitFault;
        function dropConnection() {
            clientSockets.delete(clientSocket.destroy());
            databaseSocket.destroy();
        }
        clientSockets.add(clientSocket);
        for (const socket of [clientSocket, databaseSocket])
            socket.on("error", dropConnection).on("close", dropConnection);
        clientSocket.on("data", (chunk) => {
            if (chunk.includes("COMMIT")) [activeFault, commitFault] = [commitFault, undefined];
            if (activeFault === "request") dropConnection();
            else databaseSocket.write(chunk);
        });
        databaseSocket.on("data", (chunk) => (activeFault ? dropConnection() : clientSocket.write(chunk)));
    });
    await once(server.listen(0, "127.0.0.1"), "listening");

    const url = new URL(process.env.TEST_DATABASE_URL);
    url.host = `127.0.0.1:${server.address().port}`;
    // A `host` parameter would bypass the proxy, and `sslmode` would hide COMMIT from it.
    url.search = "";

    return {
        url: url.href,
        /** While it is unavailable, the proxy drops every open and new connection. */
        setAvailable(value: boolean) {
            isAvailable = value;
            if (!value) for (const socket of clientSockets) socket.destroy();
        },
        /** Drops the connection of the next COMMIT, before the database receives it or before it answers. */
        dropNextCommit: (lostMessage: "request" | "response") => void (commitFault = lostMessage),
        close: () => once(server.close(), "close"),
    };
}
