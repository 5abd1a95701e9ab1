import { loadConfig } from "@dinkhata/server/config";

const DATABASE_URL = "postgres://localhost/dinkhata";

it.each([
    [{ TRUSTED_PROXIES: "loopback" }, "DATABASE_URL"],
    [{ DATABASE_URL }, "TRUSTED_PROXIES"],
    [{ DATABASE_URL, TLS_CERT_FILE: "cert.pem" }, "TLS_KEY_FILE"],
    [{ DATABASE_URL, TRUSTED_PROXIES: "loopback", PORT: "http" }, "PORT"],
])("rejects the production environment %j and names %s", (environment, expectedVariable) => {
    expect(() => loadConfig(environment, { requiresHttps: true })).toThrow(expectedVariable);
});

it("treats an empty variable as unset", () => {
    const config = loadConfig(
        { DATABASE_URL, TRUSTED_PROXIES: "loopback", PORT: "" },
        { requiresHttps: true },
    );
    expect(config).toMatchObject({ PORT: 3000, ACCOUNTS_PER_HOUR: 60, REQUESTS_PER_MINUTE: 600 });
});
