import envSchema from "env-schema";

const settingSchemas = {
  DATABASE_URL: { type: "string", pattern: "^postgres(ql)?://" },
  SIGNING_SECRET: { type: "string", minLength: 32 },
  HOST: { type: "string", default: "127.0.0.1" },
  PORT: { type: "integer", minimum: 0, maximum: 65535, default: 3000 },
  PUBLIC_URL: { type: "string", pattern: "^https?://[^/]+/?$" },
  SMTP_URL: { type: "string", pattern: "^smtps?://" },
  MAIL_FROM: { type: "string", default: "Rostrum <no-reply@localhost>" },
  // Comma-separated addresses or CIDR ranges of the reverse proxies.
  TRUST_PROXY: { type: "string" },
  LOG_LEVEL: {
    enum: ["fatal", "error", "warn", "info", "debug", "trace", "silent"],
    default: "info",
  },
};

function loadSettings(environment, required) {
  return envSchema({
    data: environment,
    env: false,
    schema: { type: "object", required, properties: settingSchemas },
  });
}

/** Throws an error that names each missing or invalid variable of `environment`. */
export function loadConfig(environment = process.env) {
  return loadSettings(environment, ["DATABASE_URL", "SIGNING_SECRET"]);
}

/** For operator scripts, which need no other setting. */
export function loadDatabaseUrl() {
  return loadSettings(process.env, ["DATABASE_URL"]).DATABASE_URL;
}
