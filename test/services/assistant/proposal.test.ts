import { parseProposal } from '@/services/assistant/proposal';

const TODAY = '2027-01-10';
const REPLY = JSON.stringify({ title: 'Lease {2027} "A"', category: 'Home' });

function parseReminders(reminders: unknown[]) {
  return parseProposal(JSON.stringify({ title: 'Lease', reminders }), TODAY);
}

test.each([
  ['a code fence', `\`\`\`json\n${REPLY}\n\`\`\``],
  ['prose with braces and quotes', `Here {it} is, 5" wide: ${REPLY} Anything else? }`],
  ['reasoning with a draft of its own', `<think>Maybe {"title": "Draft"}</think>\n${REPLY}`],
  ['another object', `{"proposal": ${REPLY}}`],
])('JSON inside %s is found', (_wrapper, content) => {
  expect(parseProposal(content, TODAY)).toMatchObject({ title: 'Lease {2027} "A"', category: 'Home', reminders: [] });
});

test.each(
  ['{"title": "Lea', '{"title": " "}', '{"title": 7}', '{"category": "Home"}', '{"'.repeat(50_000)].map((content) => [
    content.slice(0, 24),
    content,
  ]),
)('the reply %s is unusable', (_start, content) => {
  expect(() => parseProposal(content, TODAY)).toThrow('aiUnusableReply');
});

test('a reply in prose is quoted, because it may be a refusal', () => {
  expect(() => parseProposal('I cannot help with that.', TODAY)).toThrow(
    expect.objectContaining({ code: 'aiProseReply', values: { text: 'I cannot help with that.' } }),
  );
});

test('long text is cut to the limits of the forms', () => {
  const proposal = parseProposal(JSON.stringify({ title: `a${'😀'.repeat(100)}`, category: 'b\n'.repeat(50) }), TODAY);
  expect(proposal.title).toBe(`a${'😀'.repeat(59)}`);
  expect(proposal.category).toBe('b '.repeat(20).trim());
});

test('a reminder gets defaults for everything but its type and date', () => {
  expect(
    parseReminders([{ type: 'expiry', dueDate: '2020-02-29', offsetDays: 14, label: null, done: true }]).reminders,
  ).toEqual([{ type: 'expiry', dueDate: '2020-02-29', offsetDays: 7, repeat: 'none', label: '' }]);
});

test.each([
  { type: 'payment', dueDate: '2027-01-09' },
  { type: 'expiry', dueDate: '2027-02-30' },
  { type: 'expiry', dueDate: '03/04/2028' },
  { type: 'birthday', dueDate: '2028-01-01' },
  'tomorrow',
])('the reminder %j is rejected and counted', (reminder) => {
  expect(parseReminders([reminder])).toMatchObject({ reminders: [], rejectedReminderCount: 1 });
});

test('at most five reminders are proposed', () => {
  const proposal = parseReminders(Array(8).fill({ type: 'payment', dueDate: TODAY }));
  expect([proposal.reminders.length, proposal.rejectedReminderCount]).toEqual([5, 3]);
});
