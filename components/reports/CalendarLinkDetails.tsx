import { useState } from 'react';
import { Card, ConfirmDialog, CopyField, ListGroup, ListRow, Section, Text } from '@/components/ui';

const CONFIRMATIONS = {
  replace: {
    title: 'Get a new link?',
    message: 'The current link stops working at once. Add the new one to your calendar again.',
    confirmLabel: 'Replace link',
  },
  revoke: {
    title: 'Turn off the feed?',
    message: 'The link stops working at once, and your calendar no longer gets your shifts.',
    confirmLabel: 'Turn off',
  },
};

interface CalendarLinkDetailsProps {
  url: string;
  isChanging: boolean;
  onReplace: () => void;
  onRevoke: () => void;
}

export function CalendarLinkDetails({ url, isChanging, onReplace, onRevoke }: CalendarLinkDetailsProps) {
  const [action, setAction] = useState<keyof typeof CONFIRMATIONS | null>(null);
  const disabledReason = isChanging ? 'Saving…' : undefined;

  function confirmAction() {
    setAction(null);
    if (action === 'replace') onReplace();
    else onRevoke();
  }

  return (
    <>
      <Section title="Your private link" footer="Anyone who has this link can see your shifts, and nothing else.">
        <CopyField label="Calendar link" value={url} />
      </Section>
      <Section title="Other calendars">
        <Card>
          <Text variant="bodySmall">
            In Google Calendar or Outlook on the web, add a calendar from a URL and paste the link.
          </Text>
          <Text variant="bodySmall" color="textMuted">
            A calendar can take hours to show a change. The Duty tab is always current.
          </Text>
        </Card>
      </Section>
      <ListGroup>
        <ListRow
          icon="refresh"
          title="Get a new link"
          hasChevron={false}
          disabledReason={disabledReason}
          onPress={() => setAction('replace')}
        />
        <ListRow
          icon="link-off"
          title="Turn off the feed"
          isDestructive
          disabledReason={disabledReason}
          onPress={() => setAction('revoke')}
        />
      </ListGroup>
      {action && (
        <ConfirmDialog
          {...CONFIRMATIONS[action]}
          isVisible
          isDestructive
          onConfirm={confirmAction}
          onDismiss={() => setAction(null)}
        />
      )}
    </>
  );
}
