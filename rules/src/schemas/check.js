import { ValidationError } from 'yup';

function tidyInput(schema, input) {
  if (typeof input !== 'object' || input === null || Array.isArray(input)) return input;
  const value = { ...input };
  for (const [name, field] of Object.entries(schema.fields)) {
    const tidy = field.spec.meta?.tidy;
    if (tidy && typeof value[name] === 'string') value[name] = tidy(value[name]);
  }
  return value;
}

// Strict, because yup's casting would turn "0x6" into 6.
function firstProblem(validate, context) {
  try {
    validate({ strict: true, abortEarly: true, context });
    return null;
  } catch (error) {
    if (!ValidationError.isError(error)) throw error;
    return { field: error.path, message: error.message };
  }
}

/** Tidies and checks an input. Gives `{ value }` or `{ problem: { field, message } }`. */
export function checkInput(schema, input, context) {
  const value = tidyInput(schema, input);
  const problem = firstProblem((options) => schema.validateSync(value, options), context);
  return problem ? { problem } : { value };
}

/** The first problem of each field, by name, for a form to show beside its fields. */
export function fieldProblems(schema, input, context) {
  const value = tidyInput(schema, input);
  const problems = {};
  for (const name of Object.keys(schema.fields)) {
    const problem = firstProblem((options) => schema.validateSyncAt(name, value, options), context);
    if (problem) problems[name] = problem.message;
  }
  return problems;
}
