export const uuidSchema = { type: "string", format: "uuid" };
export const dateTimeSchema = { type: "string", format: "date-time" };
export const dateSchema = { type: "string", format: "date" };
export const timeZoneSchema = {
  type: "string",
  maxLength: 64,
  format: "time-zone",
};
export const emailSchema = { type: "string", maxLength: 254, format: "email" };
export const booleanSchema = { type: "boolean" };
export const countSchema = { type: "integer", minimum: 0 };

/** For responses only; request strings use `defineText`, `defineRequiredText` or a format. */
export const stringSchema = { type: "string" };

/** A rate or score from 0 to 100, or `null` when its denominator is zero. */
export const percentSchema = {
  type: ["number", "null"],
  minimum: 0,
  maximum: 100,
};

export const noContentSchema = { type: "null", description: "No content" };

/** A string that PostgreSQL can store: no NUL and no lone surrogate. */
export function defineText(maxLength) {
  return { type: "string", maxLength, format: "text" };
}

/** Like `defineText`, with at least one non-whitespace character. */
export function defineRequiredText(maxLength) {
  return { type: "string", maxLength, format: "non-blank-text" };
}

export const nameSchema = defineRequiredText(200);

export function defineEnum(values) {
  return { type: "string", enum: values };
}

export function defineNullable(schema) {
  return {
    ...schema,
    type: [schema.type, "null"],
    ...(schema.enum && { enum: [...schema.enum, null] }),
  };
}

export function defineArray(items, constraints) {
  return { type: "array", items, ...constraints };
}

/** Undeclared properties are removed from both requests and responses. */
export function defineObject(requiredProperties, optionalProperties) {
  return {
    type: "object",
    additionalProperties: false,
    required: Object.keys(requiredProperties),
    properties: { ...requiredProperties, ...optionalProperties },
  };
}

export function defineList(itemSchema) {
  return defineObject({ items: defineArray(itemSchema) });
}

export const classParamsSchema = defineObject({ classId: uuidSchema });
export const sessionParamsSchema = defineObject({ sessionId: uuidSchema });
