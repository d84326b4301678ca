import { zodResolver } from '@hookform/resolvers/zod';
import { useForm } from 'react-hook-form';
import { FormSheetButton } from '@/components/sources/FormSheetButton';
import { SecretSheet } from '@/components/sources/SecretSheet';
import { FormTextField } from '@/components/ui';
import { newApiKeySchema } from '@/domain/api-key';
import { createApiKeyEndpoint, listApiKeysEndpoint } from '@/domain/api/api-key-endpoints';
import { applyServerErrors } from '@/lib/api/form-errors';
import { useApiCommand } from '@/lib/api/useApiCommand';

export function CreateApiKeyButton() {
  const form = useForm({ resolver: zodResolver(newApiKeySchema), defaultValues: { name: '' } });
  const creation = useApiCommand(createApiKeyEndpoint, {
    invalidates: [listApiKeysEndpoint],
    onSuccess: () => form.reset(),
    onError: (error) => applyServerErrors(form, error),
  });
  const createKey = form.handleSubmit((body) => creation.mutate({ body }));

  if (creation.data) {
    return (
      <SecretSheet
        title="Your new key"
        label="API key"
        secret={creation.data.key}
        usage="Send it as a Bearer token, and keep it like a password."
        onDismiss={creation.reset}
      />
    );
  }
  return (
    <FormSheetButton
      label="Create a key"
      title="New API key"
      submitLabel="Create"
      serverError={form.formState.errors.root?.server?.message}
      isSubmitting={creation.isPending}
      onSubmit={createKey}
    >
      <FormTextField
        control={form.control}
        name="name"
        label="Name"
        hint="What will use it, such as Wall display"
        autoFocus
      />
    </FormSheetButton>
  );
}
