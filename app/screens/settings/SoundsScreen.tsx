import { useIsFocused } from '@react-navigation/native';
import { useState } from 'react';
import { SEVERITY_OPTIONS } from '@/components/alerts/severity-options';
import { SoundPlayer } from '@/components/phone/SoundPlayer';
import { OfflineBanner } from '@/components/shell/OfflineBanner';
import { IconButton, ListGroup, OptionRow, Section, StackScreen, TilePicker } from '@/components/ui';
import { type Severity, SEVERITY_LABELS } from '@/domain/severity';
import { type Sound, SOUNDS } from '@/domain/sound';
import { formatList } from '@/domain/text';
import { useSoundChoice } from '@/hooks/phone/useSoundChoice';
import { SOUND_DETAILS } from '@/lib/sounds/sound-details';

const FOOTERS: Record<Severity, string> = {
  critical: 'It rings again every minute, until you open the alert or someone acknowledges it.',
  major: "It rings once for each escalation level, and follows your phone's silent mode.",
  info: "It follows your phone's silent mode and Do Not Disturb.",
};

export function SoundsScreen() {
  const { soundBySeverity, chooseSound } = useSoundChoice();
  const [severity, setSeverity] = useState<Severity>('critical');
  const [playingSound, setPlayingSound] = useState<Sound | null>(null);
  const isFocused = useIsFocused();

  function describeSound(sound: Sound): string {
    const otherLabels = SEVERITY_OPTIONS.filter(
      ({ value }) => value !== severity && soundBySeverity[value] === sound,
    ).map(({ label }) => label.toLowerCase());
    const { description } = SOUND_DETAILS[sound];
    return otherLabels.length > 0 ? `${description} · used for ${formatList(otherLabels)}` : description;
  }

  return (
    <StackScreen title="Alert sounds" banner={<OfflineBanner />}>
      <Section title="Severity">
        <TilePicker label="Severity" options={SEVERITY_OPTIONS} value={severity} onChange={setSeverity} />
      </Section>
      <Section title={`Sound for ${SEVERITY_LABELS[severity].toLowerCase()} alerts`} footer={FOOTERS[severity]}>
        <ListGroup>
          {SOUNDS.map((sound) => {
            const { label } = SOUND_DETAILS[sound];
            const isPlaying = sound === playingSound;
            return (
              <OptionRow
                key={sound}
                title={label}
                subtitle={describeSound(sound)}
                isSelected={sound === soundBySeverity[severity]}
                onPress={() => chooseSound(severity, sound)}
                trailing={
                  <IconButton
                    icon={isPlaying ? 'stop' : 'play'}
                    label={`${isPlaying ? 'Stop' : 'Play'} ${label}`}
                    variant={isPlaying ? 'primary' : 'muted'}
                    onPress={() => setPlayingSound(isPlaying ? null : sound)}
                  />
                }
              />
            );
          })}
        </ListGroup>
      </Section>
      {playingSound && isFocused && (
        <SoundPlayer key={playingSound} sound={playingSound} onEnd={() => setPlayingSound(null)} />
      )}
    </StackScreen>
  );
}
