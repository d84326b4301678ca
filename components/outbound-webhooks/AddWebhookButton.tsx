import { zodResolver } from '@hookform/resolvers/zod';
import { useController, useForm } from 'react-hook-form';
import { FormSheetButton } from '@/components/sources/FormSheetButton';
import { SecretSheet } from '@/components/sources/SecretSheet';
import { FieldError, FormTextField, MultiChipGroup, Section } from '@/components/ui';
import { createOutboundWebhookEndpoint, listOutboundWebhooksEndpoint } from '@/domain/api/outbound-webhook-endpoints';
import { ALERT_EVENT_NAMES, newOutboundWebhookSchema } from '@/domain/outbound-webhook';
import { applyServerErrors } from '@/lib/api/form-errors';
import { useApiCommand } from '@/lib/api/useApiCommand';
import { EVENT_LABELS } from './webhook-text';

const EVENT_OPTIONS = ALERT_EVENT_NAMES.map((value) => ({ value, label: EVENT_LABELS[value] }));

export function AddWebhookButton() {
  const form = useForm({
    resolver: zodResolver(newOutboundWebhookSchema),
    defaultValues: { url: '', events: [...ALERT_EVENT_NAMES] },
  });
  const { field: events, fieldState } = useController({ control: form.control, name: 'events' });
  const creation = useApiCommand(createOutboundWebhookEndpoint, {
    invalidates: [listOutboundWebhooksEndpoint],
    onSuccess: () => form.reset(),
    onError: (error) => applyServerErrors(form, error),
  });

  if (creation.data) {
    return (
      <SecretSheet
        title="Webhook added"
        label="Signing secret"
        secret={creation.data.secret}
        usage="Your receiver checks each event with it, using any Standard Webhooks library."
        onDismiss={creation.reset}
      />
    );
  }
  return (
    <FormSheetButton
      label="Add a webhook"
      title="New webhook"
      submitLabel="Add"
      serverError={form.formState.errors.root?.server?.message}
      isSubmitting={creation.isPending}
      onSubmit={form.handleSubmit((body) => creation.mutate({ body }))}
    >
      <FormTextField
        control={form.control}
        name="url"
        label="Receiver URL"
        hint="A public address. Use https, since events contain the alert's text."
        inputMode="url"
        autoCapitalize="none"
        autoCorrect={false}
      />
      <Section title="Events">
        <MultiChipGroup label="Events" options={EVENT_OPTIONS} values={events.value ?? []} onChange={events.onChange} />
        <FieldError message={fieldState.error?.message} />
      </Section>
    </FormSheetButton>
  );
}
