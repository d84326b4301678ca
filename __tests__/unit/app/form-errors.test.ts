import { ApiError } from '@/lib/api/api-error';
import { applyServerErrors } from '@/lib/api/form-errors';

function applyFieldErrors(fields: Record<string, string>) {
  const form = { getValues: jest.fn().mockReturnValue({ levels: [{ targetMinutes: 0 }] }), setError: jest.fn() };
  applyServerErrors(form, new ApiError(400, { code: 'invalid_input', message: 'Check the policy', fields }));
  return form.setError.mock.calls.map(([path, { message }]) => [path, message]);
}

test('puts a field error on its nested field', () => {
  const errors = applyFieldErrors({ 'levels.0.targetMinutes': 'Use 1 to 240' });

  expect(errors).toEqual([['levels.0.targetMinutes', 'Use 1 to 240']]);
});

test('puts the message on the form when it has no such field', () => {
  const errors = applyFieldErrors({ teamId: 'Unknown team' });

  expect(errors).toEqual([['root.server', 'Check the policy']]);
});
