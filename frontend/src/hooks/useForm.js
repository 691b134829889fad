import { checkInput, fieldProblems } from '@doubles/rules';
import { useFormik } from 'formik';
import { errorMessageOf } from '../utils/errors';

/**
 * A form checked by one of the shared schemas. `onSubmit` gets the tidied values; if it fails, what
 * was typed stays, and the reason shows beside its field or else as `problem`.
 */
export function useForm({ schema, initialValues, onSubmit }) {
  const form = useFormik({
    initialValues,
    validate: (values) => fieldProblems(schema, values),
    validateOnBlur: false,
    async onSubmit(values, { setFieldError, setStatus }) {
      setStatus(null);
      const { value, problem } = checkInput(schema, values);
      if (problem) return setStatus(problem.message);
      try {
        await onSubmit(value);
      } catch (error) {
        const field = error.details?.field;
        if (field && field in values) setFieldError(field, error.message);
        else setStatus(errorMessageOf(error));
      }
    },
  });

  return {
    values: form.values,
    problem: form.status,
    isBusy: form.isSubmitting,
    isDirty: form.dirty,
    submit: () => form.isSubmitting || form.submitForm(),
    /** Props for a TextField, DateField or Segmented. */
    field: (name) => ({
      value: form.values[name],
      onChange: (value) => form.setFieldValue(name, value),
      error: form.submitCount > 0 ? form.errors[name] : undefined,
    }),
  };
}
