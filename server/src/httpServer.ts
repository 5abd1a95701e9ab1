import { once } from "node:events";
import { readFileSync } from "node:fs";
import { createServer as createHttpServer, type RequestListener, type Server } from "node:http";
import { createServer as createHttpsServer } from "node:https";
import type { AddressInfo } from "node:net";

import { REQUEST_TIMEOUT_MS } from "@dinkhata/domain/limits";

import { type ServerConfig, toConfigError } from "./config";

export interface HttpServer {
    url: string;
    /** Stops accepting connections and gives active requests REQUEST_TIMEOUT_MS to finish. */
    close: () => Promise<void>;
}

type ListenConfig = Pick<ServerConfig, "HOST" | "PORT" | "TLS_CERT_FILE" | "TLS_KEY_FILE">;

/** Longer than the 60 s idle timeout of common proxies, which would otherwise reuse a closed connection. */
const KEEP_ALIVE_TIMEOUT_MS = 65_000;
const IDLE_CHECK_INTERVAL_MS = 50;

function readTlsFile(variableName: string, path: string): Buffer {
    try {
        return readFileSync(path);
    } catch (error) {
        throw toConfigError(variableName, error);
    }
}

function createServer(listener: RequestListener, { TLS_CERT_FILE, TLS_KEY_FILE }: ListenConfig): Server {
    if (!TLS_CERT_FILE || !TLS_KEY_FILE) return createHttpServer(listener);
    const cert = readTlsFile("TLS_CERT_FILE", TLS_CERT_FILE);
    const key = readTlsFile("TLS_KEY_FILE", TLS_KEY_FILE);
    try {
        // closeAllConnections misses a connection in its handshake, which by default delays a shutdown for 120 s.
        return createHttpsServer({ cert, key, handshakeTimeout: REQUEST_TIMEOUT_MS }, listener);
    } catch (error) {
        throw toConfigError("TLS_CERT_FILE or TLS_KEY_FILE", error);
    }
}

export async function startHttpServer(listener: RequestListener, config: ListenConfig): Promise<HttpServer> {
    const { HOST, PORT, TLS_CERT_FILE } = config;
    const server = createServer(listener, config);
    server.keepAliveTimeout = KEEP_ALIVE_TIMEOUT_MS;
    await once(server.listen(PORT, HOST), "listening").catch((error: NodeJS.ErrnoException) => {
        throw toConfigError(error.code === "EADDRINUSE" || error.code === "EACCES" ? "PORT" : "HOST", error);
    });

    return {
        url: `${TLS_CERT_FILE ? "https" : "http"}://${HOST}:${(server.address() as AddressInfo).port}`,
        async close() {
            // server.close ends only the connections that are idle at the time of the call.
            const idleTimer = setInterval(() => server.closeIdleConnections(), IDLE_CHECK_INTERVAL_MS);
            const deadlineTimer = setTimeout(() => server.closeAllConnections(), REQUEST_TIMEOUT_MS);
            await once(server.close(), "close");
            clearInterval(idleTimer);
            clearTimeout(deadlineTimer);
        },
    };
}
