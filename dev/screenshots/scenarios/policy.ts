import type { Scenario, ScenarioContext } from '../scenario';

/** Returns a `run` that opens the policy and presses the controls with `labels`, in order. */
function pressInEditor(...labels: string[]) {
  return async ({ navigate, page }: ScenarioContext) => {
    await navigate('EscalationPolicy');
    for (const label of labels) await page.getByLabel(label, { exact: true }).last().click();
  };
}

export const scenarios: Scenario[] = [
  { name: 'editor', run: pressInEditor('Level 2') },
  {
    name: 'editor-end',
    run: async (context) => {
      await pressInEditor('Info', 'Remind the owner')(context);
      await context.scrollToEnd();
    },
  },
  { name: 'five-levels', run: pressInEditor('Add level', 'Add level') },
  { name: 'free-plan', plan: 'free', run: pressInEditor('Level 3') },
  { name: 'no-channel', run: pressInEditor('Push') },
  { name: 'recipients', run: pressInEditor('Level 2', 'Who is notified') },
  { name: 'members', run: pressInEditor('Level 2', 'Who is notified', 'Chosen members', 'Ben Okafor') },
  { name: 'unsaved', run: pressInEditor('Add level', 'Back') },
  {
    name: 'save-failed',
    run: async (context) => {
      await context.failApi('/escalation-policy');
      await pressInEditor('Add level', 'Save policy')(context);
    },
  },
  { name: 'responder', role: 'responder', run: pressInEditor() },
];
