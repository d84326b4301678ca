import { IconButton, type IconName, IconTile, ListGroup, ListRow, Section } from '@/components/ui';
import type { Tone } from '@/lib/theme/tones';

interface PresetRow {
  title: string;
  subtitle?: string;
  icon: IconName;
  tone: Tone;
  onPress: () => void;
}

interface PresetListProps {
  title: string;
  footer: string;
  rows: PresetRow[];
  addLabel: string;
  maxCount: number;
  isBusy: boolean;
  onAdd: () => void;
  onMoveUp: (index: number) => void;
}

export function PresetList({ title, footer, rows, addLabel, maxCount, isBusy, onAdd, onMoveUp }: PresetListProps) {
  return (
    <Section title={title} footer={footer}>
      <ListGroup>
        {rows.map(({ icon, tone, ...row }, index) => (
          <ListRow
            key={row.title}
            {...row}
            hasChevron={false}
            leading={<IconTile icon={icon} tone={tone} size={36} />}
            trailing={
              index > 0 && (
                <IconButton
                  icon="arrow-up"
                  label={`Move ${row.title} up`}
                  color="textMuted"
                  isDisabled={isBusy}
                  onPress={() => onMoveUp(index)}
                />
              )
            }
          />
        ))}
        <ListRow
          icon="plus"
          title={addLabel}
          disabledReason={rows.length >= maxCount ? `You have the maximum of ${maxCount}` : undefined}
          onPress={onAdd}
        />
      </ListGroup>
    </Section>
  );
}
