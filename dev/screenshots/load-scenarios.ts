import { readdir } from 'node:fs/promises';
import path from 'node:path';
import type { Scenario } from './scenario';

const SCENARIO_DIRECTORY = path.join(__dirname, 'scenarios');

/** Returns the scenarios whose `<file>-<name>` contains one of `filters`, or all of them when there is no filter. */
export async function loadScenarios(filters: string[]): Promise<Scenario[]> {
  const features = (await readdir(SCENARIO_DIRECTORY)).map((fileName) => path.parse(fileName).name);
  // A filter that starts with a file's name needs no other file.
  const namedFeatures = filters.map((filter) => features.find((feature) => `${filter}-`.startsWith(`${feature}-`)));
  const isEveryFilterNamed = filters.length > 0 && !namedFeatures.includes(undefined);
  const selectedFeatures = features.filter((feature) => !isEveryFilterNamed || namedFeatures.includes(feature));

  const scenarioLists = await Promise.all(
    selectedFeatures.map(async (feature) => {
      const { scenarios }: { scenarios: Scenario[] } = await import(path.join(SCENARIO_DIRECTORY, `${feature}.ts`));
      return scenarios.map((scenario) => ({ ...scenario, name: `${feature}-${scenario.name}` }));
    }),
  );
  return scenarioLists.flat().filter(({ name }) => filters.length === 0 || filters.some((part) => name.includes(part)));
}
