import Ajv from "ajv";
import fastifyPlugin from "fastify-plugin";
import { formats } from "../lib/formats.js";

const ajvOptions = {
  formats,
  useDefaults: true,
  removeAdditional: true,
  allowUnionTypes: true,
};
// Coercion in a body would turn `correct: null` into `[0]`.
const bodyAjv = new Ajv({ ...ajvOptions, coerceTypes: false });
const urlAjv = new Ajv({ ...ajvOptions, coerceTypes: true });

export default fastifyPlugin(
  async (app) => {
    app.setValidatorCompiler(({ schema, httpPart }) =>
      (httpPart === "body" ? bodyAjv : urlAjv).compile(schema),
    );
  },
  { name: "validation" },
);
