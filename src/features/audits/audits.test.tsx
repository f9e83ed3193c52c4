import { act, fireEvent, screen, within } from '@testing-library/react-native';

import { finalizeAudit } from '@/db/commands/audits';
import { getChecklist } from '@/db/queries/audits';
import { buildAudit, repeatAnswers } from '@dev/testing/auditBuilders';
import { buildTunnel } from '@dev/testing/builders';
import { buildStock } from '@dev/testing/inputBuilders';
import { fillField, pickOption, pressButton, renderApp } from '@dev/testing/renderApp';
import { createTestPhone } from '@dev/testing/testPhone';

let phone;

beforeEach(async () => {
  phone = await createTestPhone();
});

async function openAudit(answerCounts) {
  const auditId = await phone.write(buildAudit, repeatAnswers(answerCounts));
  await renderApp(phone, { route: 'Audit', params: { auditId } });
}

const openSection = (auditId, section = 'site') =>
  renderApp(phone, { route: 'AuditSection', params: { auditId, section } });

test('a new self-check opens with nothing answered', async () => {
  await renderApp(phone, { route: 'Audits' });
  await pressButton('New self-check');
  await pressButton('Start');
  expect(await screen.findByText('0 of 40 answered')).toBeOnTheScreen();
});

test('an answer is saved with one tap', async () => {
  const auditId = await phone.write(buildAudit);
  await openSection(auditId);
  const answers = within(await screen.findByLabelText(/^2\. /));
  await act(async () => fireEvent.press(answers.getByRole('radio', { name: 'N/A' })));
  await screen.findByText('1 of 3 answered');
  expect((await phone.read(getChecklist, auditId)).items[1].answer).toBe('na');
});

test('Continue opens the first section with an unanswered question', async () => {
  await openAudit({ yes: 4 });
  await pressButton('Continue');
  expect(await screen.findByText('Section 2 of 12')).toBeOnTheScreen();
});

test('the next section follows without going back', async () => {
  await openSection(await phone.write(buildAudit));
  await pressButton('Next section');
  expect(await screen.findByRole('heading', { name: 'Seed and nursery' })).toBeOnTheScreen();
});

test('expired stock is shown beside its question', async () => {
  await phone.write(buildStock, { expiry: '2026-12-31' });
  await openSection(await phone.write(buildAudit), 'store');
  expect(await screen.findByText('Your records show 1')).toBeOnTheScreen();
});

test('a saved note shows under its question', async () => {
  await openSection(await phone.write(buildAudit));
  await pressButton('Note and photo');
  await fillField('Note', 'The footbath is dry');
  await pressButton('Save');
  expect(await screen.findByText('The footbath is dry')).toBeOnTheScreen();
});

test('a No creates a task that is due in a week', async () => {
  await phone.write(buildTunnel);
  await openSection(await phone.write(buildAudit, ['no']));
  await pressButton('Add task');
  await fillField('What must be done', 'Dig a drain');
  await pickOption('Where', 'T1');
  await pressButton('Save');
  expect(await screen.findByText('Due: 16 Jan 2027')).toBeOnTheScreen();
});

test('finalizing names the questions that need a note', async () => {
  await openAudit({ yes: 38, no: 2 });
  await pressButton('Finalize');
  expect(await screen.findByText(/Still without one: 39, 40\./)).toBeOnTheScreen();
});

test('a complete self-check is locked after a confirmation', async () => {
  await openAudit({ yes: 40 });
  await pressButton('Finalize');
  await pressButton('Finalize and lock');
  expect(await screen.findByText('Finalized and locked')).toBeOnTheScreen();
});

test('a final self-check offers no answer buttons', async () => {
  const auditId = await phone.write(buildAudit, repeatAnswers({ yes: 40 }));
  await phone.write(finalizeAudit, auditId);
  await openSection(auditId);
  await screen.findByText('3 of 3 answered');
  expect(screen.queryAllByRole('radio')).toEqual([]);
});

test('a deleted draft leaves the list', async () => {
  await phone.write(buildAudit);
  await renderApp(phone, { route: 'Audits' });
  await pressButton(/9 Jan 2027/);
  await pressButton('Edit');
  await pressButton('Delete');
  await screen.findByText('Delete this draft?');
  await pressButton('Delete');
  expect(await screen.findByText('No self-checks yet')).toBeOnTheScreen();
});
