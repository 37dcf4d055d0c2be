/** @import { components, operations } from "./schema" */

/**
 * @template {keyof operations} OperationId
 * @typedef {NonNullable<operations[OperationId]["requestBody"]>["content"]["application/json"]} RequestBody
 */

/**
 * @template {keyof operations} OperationId
 * @typedef {operations[OperationId]["parameters"]["query"]} RequestQuery
 */

/**
 * @template {keyof operations} OperationId
 * @typedef {operations[OperationId]["responses"][keyof operations[OperationId]["responses"] & (200 | 201 | 202)]["content"]["application/json"]} ResponseBody
 */

/** @typedef {components["schemas"]["SocketEvents"]} SocketEvents */

export {};
