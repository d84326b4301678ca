import { type FieldValues, get, type Path, type UseFormReturn } from 'react-hook-form';
import { ApiError, getErrorMessage } from './api-error';

/** Puts the server's field errors on the form's fields, and an error about no field of it on `errors.root.server`. */
export function applyServerErrors<Values extends FieldValues>(
  form: Pick<UseFormReturn<Values>, 'getValues' | 'setError'>,
  error: unknown,
): void {
  const values = form.getValues();
  const fieldErrors = Object.entries(error instanceof ApiError ? error.fields : {}).filter(
    (entry): entry is [Path<Values>, string] => get(values, entry[0]) !== undefined,
  );
  fieldErrors.forEach(([path, message], index) =>
    form.setError(path, { type: 'server', message }, { shouldFocus: index === 0 }),
  );
  if (fieldErrors.length === 0) form.setError('root.server', { type: 'server', message: getErrorMessage(error) });
}
