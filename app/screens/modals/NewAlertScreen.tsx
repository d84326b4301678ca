import { Controller } from 'react-hook-form';
import { AudienceChoice, CategoryChoice, SeverityChoice } from '@/components/compose/AlertChoices';
import { DescriptionFields } from '@/components/compose/DescriptionFields';
import { LocationLine } from '@/components/compose/LocationLine';
import { PhotoField } from '@/components/compose/PhotoField';
import { RecipientLine } from '@/components/compose/RecipientLine';
import { TemplateGrid } from '@/components/compose/TemplateGrid';
import { Banner, Button, StackScreen } from '@/components/ui';
import type { AlertTemplate } from '@/domain/alert-presets';
import { useAlertForm } from '@/hooks/compose/useAlertForm';
import { useDeviceLocation } from '@/hooks/compose/useDeviceLocation';
import { useSendAlert } from '@/hooks/compose/useSendAlert';
import { useSession } from '@/hooks/session/useSession';
import { useIsOffline } from '@/lib/stores/connectivity-store';

export function NewAlertScreen() {
  const hasTemplates = useSession().team.templates.length > 0;
  const isOffline = useIsOffline();
  const location = useDeviceLocation();
  const { sendAlert, sendingTitle } = useSendAlert(location);
  const { form, isDraftLoaded, submit, clearDraft } = useAlertForm(sendAlert);
  const { control } = form;

  function sendTemplate({ title, severity, category, audience }: AlertTemplate): void {
    void sendAlert({ fields: { title, text: '', severity, category, audience }, photo: null });
  }

  return (
    <StackScreen
      title="New alert"
      leading="close"
      banner={
        isOffline && (
          <Banner
            tone="major"
            icon="cloud-off-outline"
            title="Offline"
            message="Nobody is notified until you reconnect"
          />
        )
      }
      footer={
        <Button
          label="Send alert"
          icon="send"
          variant="critical"
          size="large"
          isLoading={sendingTitle !== null}
          onPress={submit}
        />
      }
    >
      {hasTemplates && <TemplateGrid sendingTitle={sendingTitle} onSend={sendTemplate} />}
      {isDraftLoaded && (
        <>
          <DescriptionFields form={form} title={hasTemplates ? 'Or describe it' : 'Describe it'} onClear={clearDraft} />
          <Controller control={control} name="severity" render={({ field }) => <SeverityChoice {...field} />} />
          <Controller control={control} name="category" render={({ field }) => <CategoryChoice {...field} />} />
          <Controller
            control={control}
            name="audience"
            render={({ field }) => (
              <AudienceChoice {...field}>
                {field.value && <RecipientLine audience={field.value} />}
                <LocationLine status={location.status} onRequest={location.requestLocation} />
              </AudienceChoice>
            )}
          />
          <Controller control={control} name="photo" render={({ field }) => <PhotoField {...field} />} />
        </>
      )}
    </StackScreen>
  );
}
