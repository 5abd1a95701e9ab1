import { execFileSync } from "node:child_process";
import { once } from "node:events";
import { mkdtempSync, readFileSync, rmSync } from "node:fs";
import { request as createHttpsRequest } from "node:https";
import { connect } from "node:net";
import { tmpdir } from "node:os";
import { join } from "node:path";

import supertest from "supertest";

import { startProductionServer } from "./productionServer";

const EXPECTED_HSTS = "max-age=31536000; includeSubDomains";
const NEW_ACCOUNT = { timezone: "Asia/Kolkata" };

const postAccount = (url: string) => supertest(url).post("/accounts").send(NEW_ACCOUNT);

it("does not start without TLS files or a trusted proxy", async () => {
    await expect(startProductionServer({})).rejects.toThrow(/exitCode=1: Set TLS_CERT_FILE.*TRUSTED_PROXIES/);
});

it("names the variable of a TLS file that it cannot read", async () => {
    const start = startProductionServer({ TLS_CERT_FILE: "missing.pem", TLS_KEY_FILE: "missing.pem" });
    await expect(start).rejects.toThrow("exitCode=1: TLS_CERT_FILE: ENOENT");
});

describe("with TLS files", () => {
    let directory: string;
    let certificate: Buffer;
    let server;

    beforeAll(async () => {
        directory = mkdtempSync(join(tmpdir(), "dinkhata-tls-"));
        const files = {
            TLS_CERT_FILE: join(directory, "cert.pem"),
            TLS_KEY_FILE: join(directory, "key.pem"),
        };
        execFileSync(
            "openssl",
            [
                ...["req", "-x509", "-newkey", "rsa:2048", "-nodes", "-days", "1"],
                ...["-subj", "/CN=Dinkhata test", "-addext", "subjectAltName=IP:127.0.0.1"],
                ...["-out", files.TLS_CERT_FILE, "-keyout", files.TLS_KEY_FILE],
            ],
            { stdio: "pipe" },
        );
        certificate = readFileSync(files.TLS_CERT_FILE);
        server = await startProductionServer(files);
    });
    afterAll(async () => {
        await server?.stopProcess();
        rmSync(directory, { recursive: true });
    });

    it("serves the API over TLS with HSTS, also on an error response", async () => {
        const created = await postAccount(server.url).ca(certificate).expect(201);
        const getAccount = () => supertest(server.url).get("/accounts/me").ca(certificate);
        const authorized = await getAccount().auth(created.body.token, { type: "bearer" }).expect(200);
        const unauthorized = await getAccount().expect(401);
        for (const { headers } of [created, authorized, unauthorized]) {
            expect(headers).toMatchObject({
                "strict-transport-security": EXPECTED_HSTS,
                "cache-control": "no-store",
            });
        }
    });

    it("closes a plain HTTP connection without a response", async () => {
        await expect(postAccount(server.url.replace("https:", "http:"))).rejects.toMatchObject({
            code: "ECONNRESET",
        });
    });

    it("finishes an active request after SIGTERM, refuses new ones and exits with 0", async () => {
        // A connection that never starts its handshake must not keep the process alive.
        await once(connect(Number(new URL(server.url).port), "127.0.0.1").resume(), "connect");
        const request = createHttpsRequest(`${server.url}/accounts`, {
            method: "POST",
            ca: certificate,
            headers: { "Content-Type": "application/json", Expect: "100-continue" },
        });
        await once(request, "continue");

        const shutdownEntry = server.waitForLogEntry("shutting down");
        const exitCode = server.stopProcess();
        await shutdownEntry;
        const [response] = await once(request.end(JSON.stringify(NEW_ACCOUNT)), "response");

        expect(response.resume().statusCode).toBe(201);
        await expect(postAccount(server.url).ca(certificate)).rejects.toThrow("ECONNREFUSED");
        expect(await exitCode).toBe(0);
    });
});

describe.each([
    // 192.0.2.0/24 is reserved for documentation, so the test's loopback address is not in it.
    { peer: "an untrusted address", TRUSTED_PROXIES: "192.0.2.0/24", expectedHttpsStatus: 403 },
    { peer: "a trusted proxy", TRUSTED_PROXIES: "192.0.2.0/24, 127.0.0.1", expectedHttpsStatus: 201 },
])("plain HTTP from $peer", ({ TRUSTED_PROXIES, expectedHttpsStatus }) => {
    let server;
    beforeAll(async () => (server = await startProductionServer({ TRUSTED_PROXIES })));
    afterAll(() => server?.stopProcess());

    it.each([{}, { "X-Forwarded-Proto": "http" }, { Forwarded: "proto=https" }])(
        "gets 403 with the headers %j",
        async (headers) => {
            const response = await postAccount(server.url).set(headers).expect(403);
            expect(response.body.error.code).toBe("https_required");
        },
    );

    it(`gets ${expectedHttpsStatus} with X-Forwarded-Proto: https`, async () => {
        const response = await postAccount(server.url).set("X-Forwarded-Proto", "https");
        expect(response.status).toBe(expectedHttpsStatus);
        expect(response.headers["strict-transport-security"]).toBe(response.ok ? EXPECTED_HSTS : undefined);
    });
});
