import { ValidationError } from "yup";
import { problem, Refusal } from "./problem.js";

const toProblem = ({ path, message }) => problem(message.code ?? "INVALID_VALUE", path, message.params);

/** Throws a Refusal that lists each value that does not fit a schema made of `field`s. */
export function assertFits(schema, values) {
  try {
    schema.validateSync(values, { strict: true, abortEarly: false, disableStackTrace: true });
  } catch (error) {
    if (!ValidationError.isError(error)) throw error;
    throw new Refusal(error.inner.map(toProblem));
  }
}

/** The defined fields of a payload, with defaults filled in. */
export function storedFields({ schema, fieldNames }, payload) {
  const row = {};
  for (const name of fieldNames) {
    const value = payload[name] ?? schema.fields[name].getDefault() ?? payload[name];
    if (value !== undefined) row[name] = value;
  }
  return row;
}

/** The row that a payload stands for, or a Refusal. */
export function readRow(definition, payload) {
  const row = storedFields(definition, payload);
  assertFits(definition.schema, row);
  return row;
}
