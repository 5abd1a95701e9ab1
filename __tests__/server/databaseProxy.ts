import { EventEmitter, once } from "node:events";
import { connect, createServer, type Socket } from "node:net";

import { Client } from "pg";

/** "stall" discards the COMMIT and all that follows, without closing either side, as a lost host would. */
type CommitFault = "dropRequest" | "dropResponse" | "stall";

/** A loopback TCP proxy in front of the test database, which breaks connections on demand. */
export async function startDatabaseProxy() {
    const { host, port } = new Client({ connectionString: process.env.TEST_DATABASE_URL });
    const databaseAddress = host.startsWith("/") ? { path: `${host}/.s.PGSQL.${port}` } : { host, port };
    const clientSockets = new Set<Socket>();
    const commits = new EventEmitter();
    let isAvailable = true;
    let commitFault: CommitFault | undefined;

    const server = createServer((clientSocket) => {
        if (!isAvailable) return clientSocket.destroy();
        clientSockets.add(clientSocket);
        const databaseSocket = connect(databaseAddress);
        let activeFault: CommitFault | undefined;
        function dropConnection() {
            clientSockets.delete(clientSocket.destroy());
            databaseSocket.destroy();
        }
        function handleDatabaseFailure() {
            if (activeFault !== "stall") dropConnection();
        }
        clientSocket.on("error", dropConnection).on("close", dropConnection);
        databaseSocket.on("error", handleDatabaseFailure).on("close", handleDatabaseFailure);
        clientSocket.on("data", (chunk) => {
            if (chunk.includes("COMMIT")) {
                [activeFault, commitFault] = [commitFault, undefined];
                commits.emit("commit");
            }
            if (activeFault === "dropRequest") dropConnection();
            else if (activeFault !== "stall") databaseSocket.write(chunk);
        });
        databaseSocket.on("data", (chunk) =>
            activeFault ? handleDatabaseFailure() : clientSocket.write(chunk),
        );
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
        /** Resolves when that COMMIT arrives. */
        failNextCommit(fault: CommitFault) {
            commitFault = fault;
            return once(commits, "commit");
        },
        close: () => once(server.close(), "close"),
    };
}
