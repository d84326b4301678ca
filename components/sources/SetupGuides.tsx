import { useState } from 'react';
import { BottomSheet, Card, Column, CopyField, ListGroup, ListRow, Section, StackScreen, Text } from '@/components/ui';
import type { SourceDetails } from '@/domain/api/source-endpoints';
import { listSetupGuides, type SetupGuide } from './setup-guides';

function SetupSteps({ guide }: { guide: SetupGuide }) {
  return guide.steps.map(({ text, snippet }, index) => (
    <Card key={text}>
      <Column>
        <Text variant="overline" color="textMuted">
          Step {index + 1}
        </Text>
        <Text>{text}</Text>
      </Column>
      {snippet && <CopyField {...snippet} />}
    </Card>
  ));
}

export function SetupGuides({ source }: { source: SourceDetails }) {
  const guides = listSetupGuides(source.kind, source.address);
  const [openGuide, setOpenGuide] = useState<SetupGuide | null>(null);

  return (
    <StackScreen title="Set-up steps">
      {guides.length === 1 ? (
        guides.map((guide) => <SetupSteps key={guide.tool} guide={guide} />)
      ) : (
        <Section title="Choose your tool" footer={`The steps already contain the address of ${source.name}.`}>
          <ListGroup>
            {guides.map((guide) => (
              <ListRow key={guide.tool} icon={guide.icon} title={guide.tool} onPress={() => setOpenGuide(guide)} />
            ))}
          </ListGroup>
        </Section>
      )}
      {openGuide && (
        <BottomSheet isVisible title={openGuide.tool} onDismiss={() => setOpenGuide(null)}>
          <SetupSteps guide={openGuide} />
        </BottomSheet>
      )}
    </StackScreen>
  );
}
