import { getField, getText, isJsonObject, listJsonFields } from '@/domain/json-fields';
import type { Severity } from '@/domain/severity';
import { parseSeverityName } from '@/domain/severity-names';
import { joinTitle } from '../title';
import type { FormatParser } from './format';

const LINE_NODE_TYPES = ['paragraph', 'heading', 'codeBlock', 'hardBreak'];
/** Jira Data Center's default priorities that no other tool uses. */
const SEVERITY_BY_PRIORITY = new Map<string | undefined, Severity>([
  ['blocker', 'critical'],
  ['minor', 'info'],
  ['trivial', 'info'],
]);

/** Returns the text of a node in the Atlassian Document Format. */
function formatRichText(node: unknown): string {
  if (!isJsonObject(node)) return getText(node) ?? '';
  const ownText =
    typeof node.text === 'string' ? node.text : (getText(node.attrs, 'text') ?? getText(node.attrs, 'url'));
  const childText = Array.isArray(node.content) ? node.content.map(formatRichText).join('') : '';
  return `${ownText ?? ''}${childText}${LINE_NODE_TYPES.includes(getText(node, 'type') ?? '') ? '\n' : ''}`;
}

/** Jira and Jira Service Management issue webhooks. */
export const parseJira: FormatParser = (payload) => {
  const eventName = getText(payload, 'webhookEvent');
  const issue = getField(payload, 'issue');
  if (eventName === undefined || !isJsonObject(issue)) return undefined;
  const fields = getField(issue, 'fields');
  const dedupKey = getText(issue, 'id') ?? getText(issue, 'key') ?? '';

  // Status names are chosen by each project. Their category is not.
  const isDone = getText(fields, 'status', 'statusCategory', 'key')?.toLowerCase() === 'done';
  if (isDone || eventName === 'jira:issue_deleted') return [{ action: 'resolve', dedupKey }];
  // These events carry a shortened issue, which would erase the alert's text.
  if (eventName.startsWith('comment_')) {
    const text = formatRichText(getField(payload, 'comment', 'body')).trim();
    return eventName === 'comment_created' && text ? [{ action: 'annotate', dedupKey, text }] : [];
  }

  const priority = getText(fields, 'priority', 'name');
  return [
    {
      action: 'trigger',
      title: joinTitle(getText(issue, 'key'), getText(fields, 'summary')),
      text: formatRichText(getField(fields, 'description')).trim(),
      severity: parseSeverityName(priority) ?? SEVERITY_BY_PRIORITY.get(priority?.toLowerCase()),
      dedupKey,
      params: listJsonFields({
        priority,
        status: getText(fields, 'status', 'name'),
        type: getText(fields, 'issuetype', 'name'),
        project: getText(fields, 'project', 'name'),
        reporter: getText(fields, 'reporter', 'displayName'),
      }),
    },
  ];
};
