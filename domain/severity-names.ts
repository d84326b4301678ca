import { SEVERITIES, type Severity } from './severity';

const NAMES_BY_SEVERITY: Record<Severity, readonly string[]> = {
  critical: ['critical', 'crit', 'disaster', 'fatal', 'emergency', 'highest', 'p1', 'sev0'],
  major: ['major', 'high', 'error', 'average', 'warning', 'warn', 'medium', 'p2', 'p3', 'sev1', 'sev2'],
  info: ['info', 'information', 'informational', 'low', 'lowest', 'p4', 'p5', 'sev3', 'sev4'],
};

/** Reads a severity as monitoring tools name it. A bare number is undefined, since tools count in both directions. */
export function parseSeverityName(name: string | undefined): Severity | undefined {
  const normalizedName =
    name
      ?.normalize('NFKC')
      .toLowerCase()
      .replace(/[\s_.!-]/g, '') ?? '';
  return SEVERITIES.find((severity) => NAMES_BY_SEVERITY[severity].includes(normalizedName));
}
