import { loadConfig } from "@dinkhata/server/config";

const DATABASE_URL = "postgres://localhost/dinkhata";

it.each([
    [{ TRUSTED_PROXIES: "loopback" }, "DATABASE_URL"],
    [{ DATABASE_URL }, "TRUSTED_PROXIES"],
    [{ DATABASE_URL, TLS_CERT_FILE: "cert.pem" }, "TLS_KEY_FILE"],
    [{ DATABASE_URL, TRUSTED_PROXIES: "loopback", PORT: "http" }, "PORT"],
    ...["true", "1", "proxy.internal", "10.0.0.0/33", "0.0.0.0/0", "10.0.0.1,"].map(
        (value): [Record<string, string>, string] => [
            { DATABASE_URL, TRUSTED_PROXIES: value },
            "TRUSTED_PROXIES",
        ],
    ),
])("rejects the production environment %j and names %s", (environment, expectedVariable) => {
    expect(() => loadConfig(environment, { requiresHttps: true })).toThrow(expectedVariable);
});

it("accepts addresses, subnets and range names in TRUSTED_PROXIES", () => {
    const environment = { DATABASE_URL, TRUSTED_PROXIES: "loopback, 10.0.0.1,172.16.0.0/12, fd00::/8" };
    expect(loadConfig(environment, { requiresHttps: true })).toMatchObject(environment);
});

it("treats an empty variable as unset", () => {
    const config = loadConfig(
        { DATABASE_URL, TRUSTED_PROXIES: "loopback", PORT: "" },
        { requiresHttps: true },
    );
    expect(config).toMatchObject({ PORT: 3000, ACCOUNTS_PER_HOUR: 60, REQUESTS_PER_MINUTE: 600 });
});
