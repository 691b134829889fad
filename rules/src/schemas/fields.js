import * as yup from 'yup';
import { isDay } from '../dates.js';
import { tidyName } from '../names.js';

// Messages are functions, because yup would expand "${...}" inside a string.
const say = (message) => () => message;

/** Gives every way of failing the type check the same sentence. */
const typed = (schema, message) => schema.typeError(say(message)).required(say(message));

export const textField = (message, isValid = () => true) =>
  typed(yup.string(), message).test({
    name: 'rule',
    message: say(message),
    skipAbsent: true,
    test: isValid,
  });

export const choiceField = (choices, message) =>
  textField(message, (value) => choices.includes(value));

export const flagField = (message) => typed(yup.boolean(), message);

export const wholeNumberField = (min, max, message) =>
  typed(yup.number(), message).integer(say(message)).min(min, say(message)).max(max, say(message));

/** `refine` may add to the rules of a list that is not too long. */
export const listField = (item, { min, max }, message, refine = (list) => list) =>
  // Lazy, so that an overlong list is refused before any item is looked at.
  yup.lazy((value) => {
    const list = typed(yup.array(), message).min(min, say(message)).max(max, say(message));
    if (!Array.isArray(value)) return refine(list);
    return value.length <= max ? refine(list.of(item)) : list;
  });

export const recordOf = (fields, message = 'That request was not in the expected form.') =>
  typed(yup.object(fields), message).test('known-fields', (value, context) => {
    const unknown = Object.keys(value ?? {}).find((key) => !Object.hasOwn(fields, key));
    if (unknown === undefined) return true;
    const name = unknown.slice(0, 40);
    return context.createError({
      path: context.path ? `${context.path}.${name}` : name,
      message: say(`“${name}” is not something that can be set here.`),
    });
  });

/** Marks a top-level text field to be cleaned up before it is checked. */
export const tidied = (field, tidy) => field.meta({ tidy });

export const nameField = (subject, { min, max }) =>
  tidied(
    textField(`${subject} needs ${min} to ${max} characters.`, (name) => {
      const length = [...name].length;
      return length >= min && length <= max;
    }),
    tidyName,
  );

export const isId = (value) => typeof value === 'string' && /^[0-9a-f]{24}$/.test(value);

export const idField = (message) => textField(message, isId);

export const dayField = (subject) =>
  textField(`${subject} must be a real date, such as 2027-03-10.`, isDay);

/** Chosen by the app for each new record, so that sending it twice makes only one. */
export const clientIdField = textField(
  'A clientId is 8 to 64 letters, digits, dashes or underscores.',
  (text) => /^[\w-]{8,64}$/.test(text),
);
