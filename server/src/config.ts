import { z } from "zod";

const countSchema = z.coerce.number().int().positive();

const environmentSchema = z.object({
    DATABASE_URL: z
        .string("Set it to a postgres:// address")
        .regex(/^postgres(ql)?:\/\//, "Expected a postgres:// address"),
    DATABASE_POOL_SIZE: countSchema.default(10),
    HOST: z.string().default("0.0.0.0"),
    PORT: z.coerce.number().int().min(0).max(65_535).default(3000),
    TLS_CERT_FILE: z.string().optional(),
    TLS_KEY_FILE: z.string().optional(),
    /** Comma-separated addresses or subnets of proxies that terminate TLS. */
    TRUSTED_PROXIES: z.string().optional(),
    LOG_LEVEL: z.enum(["silent", "error", "warn", "info"]).default("info"),
    ACCOUNTS_PER_HOUR: countSchema.default(60),
    REQUESTS_PER_MINUTE: countSchema.default(600),
});

export type ServerConfig = z.infer<typeof environmentSchema> & { requiresHttps: boolean };

export class ConfigError extends Error {
    override name = "ConfigError";
}

export function loadConfig(
    environment: Record<string, string | undefined>,
    { requiresHttps }: { requiresHttps: boolean },
): ServerConfig {
    const nonEmptyVariables = Object.fromEntries(Object.entries(environment).filter(([, value]) => value));
    const { data, error } = environmentSchema.safeParse(nonEmptyVariables);
    if (error)
        throw new ConfigError(
            error.issues.map(({ path, message }) => `${path.join(".")}: ${message}`).join("\n"),
        );
    if (Boolean(data.TLS_CERT_FILE) !== Boolean(data.TLS_KEY_FILE)) {
        throw new ConfigError("TLS_CERT_FILE and TLS_KEY_FILE must be set together");
    }
    if (requiresHttps && !data.TLS_CERT_FILE && !data.TRUSTED_PROXIES) {
        throw new ConfigError(
            "Set TLS_CERT_FILE and TLS_KEY_FILE, or TRUSTED_PROXIES for a proxy that terminates TLS",
        );
    }
    return { ...data, requiresHttps };
}
