import { z } from 'zod';
import { callFirestoreEmulator, readRules } from './test-project';

const coverageSchema = z.object({
  report: z.array(
    z.object({
      sourcePosition: z.object({ line: z.int() }),
      values: z.array(z.object({ value: z.object({ boolValue: z.boolean().optional() }) })).default([]),
    }),
  ),
});

export interface RuleOutcome {
  rule: string;
  hasAllowed: boolean;
  hasRefused: boolean;
}

/** Returns, for each `allow` statement, the results that the emulator has recorded for its condition. */
export async function listRuleOutcomes(projectId: string): Promise<RuleOutcome[]> {
  const { report } = coverageSchema.parse(await callFirestoreEmulator(projectId, ':ruleCoverage'));
  return (await readRules()).split('\n').flatMap((text, index) => {
    if (!text.trim().startsWith('allow ')) return [];
    const results = report
      .filter(({ sourcePosition }) => sourcePosition.line === index + 1)
      .flatMap(({ values }) => values.map(({ value }) => value.boolValue));
    return [{ rule: text.trim(), hasAllowed: results.includes(true), hasRefused: results.includes(false) }];
  });
}
