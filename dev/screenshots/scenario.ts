import type { TestServer } from '@/__tests__/support/test-server';
import type { Plan } from '@/domain/plan';
import type { PageControls } from './page-controls';
import type { ScenarioData } from './scenario-data';

export type ScenarioContext = PageControls & ScenarioData & { server: TestServer };

/** One state of one screen. Each file in scenarios/ exports a list of them as `scenarios`. */
export interface Scenario {
  name: string;
  /**
   * `demo` (the default) is shared by the whole run, so a scenario must not change it. `fresh-demo` is a private copy,
   * which takes seconds to seed. `empty` is a private team without history.
   */
  team?: 'demo' | 'fresh-demo' | 'empty';
  /** Applies to this scenario only. */
  plan?: Plan;
  /** Defaults to `manager`. Applies to this scenario only. */
  role?: 'manager' | 'responder' | 'signed-out';
  notifications?: 'denied';
  /** Runs after the app has loaded and before sign-in. */
  prepare?(context: ScenarioContext): Promise<unknown>;
  /** Leads from the Alerts tab, or from Sign-in, to the state. */
  run?(context: ScenarioContext): Promise<unknown>;
}
