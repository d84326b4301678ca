import type { Page } from 'playwright-core';

const CONTROL_ROLES = [
  'button',
  'link',
  'switch',
  'checkbox',
  'radio',
  'tab',
  'textbox',
  'searchbox',
  'slider',
  'menuitem',
];
/** Icon fonts draw private-use characters, which name nothing. */
const READABLE_CHARACTER = /[\p{L}\p{N}]/u;

/** Describes each control in Chromium's accessibility tree that has no readable name. */
export async function findUnnamedControls(page: Page): Promise<string[]> {
  const session = await page.context().newCDPSession(page);
  const { nodes } = await session.send('Accessibility.getFullAXTree');
  const unnamedNodes = nodes.filter(
    ({ ignored, role, name }) =>
      !ignored && CONTROL_ROLES.includes(role?.value) && !READABLE_CHARACTER.test(name?.value ?? ''),
  );
  return Promise.all(
    unnamedNodes.map(async ({ role, backendDOMNodeId }) => {
      const { outerHTML } = await session.send('DOM.getOuterHTML', { backendNodeId: backendDOMNodeId });
      return `${role?.value} without an accessible name: ${outerHTML.replace(/ class="[^"]*"/g, '').slice(0, 300)}`;
    }),
  );
}
