import { type EscalationLevel, getEscalationLevel } from '@/domain/escalation-policy';

/** The new level takes over the last level's time and channels, and widens to the whole team. */
export function appendLevel(levels: EscalationLevel[]): EscalationLevel[] {
  const lastLevel = getEscalationLevel(levels, levels.length);
  return [...levels, { ...lastLevel, level: levels.length + 1, recipientSelector: { type: 'team' } }];
}

export function removeLevel(levels: EscalationLevel[], levelNumber: number): EscalationLevel[] {
  return levels.filter(({ level }) => level !== levelNumber).map((level, index) => ({ ...level, level: index + 1 }));
}

export function replaceLevel(levels: EscalationLevel[], changedLevel: EscalationLevel): EscalationLevel[] {
  return levels.map((level) => (level.level === changedLevel.level ? changedLevel : level));
}
