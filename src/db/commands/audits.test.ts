import { AUDIT_QUESTIONS } from '@/domain/auditTemplate';
import { buildAudit, repeatAnswers } from '@dev/testing/auditBuilders';
import { buildTunnel } from '@dev/testing/builders';
import { createTestPhone, synchronizeAll } from '@dev/testing/testPhone';

import { getChecklist, listAudits } from '../queries/audits';
import { auditItems } from '../schema';
import {
  answerQuestion,
  createAudit,
  createCorrectiveTask,
  deleteAudit,
  finalizeAudit,
  saveItemNote,
  updateAudit,
} from './audits';

let phone;

beforeEach(async () => {
  phone = await createTestPhone();
});

const getItemKey = (auditId, index = 0) => ({
  auditId,
  questionKey: AUDIT_QUESTIONS[index].questionKey,
});
const getLatestAudit = async (reader = phone) => (await reader.read(listAudits, 1))[0];

test('a new audit has 40 generated, unanswered items', async () => {
  await phone.write(buildAudit);
  expect(await phone.read((db) => db.select().from(auditItems))).toMatchObject(
    Array(40).fill({ generated: true, answer: null }),
  );
});

test('an audit cannot be dated in the future', async () => {
  await expect(phone.write(createAudit, { date: '2027-01-10' })).rejects.toThrow(
    'common.errors.futureDate',
  );
});

test('answers from two offline phones add up', async () => {
  const auditId = await phone.write(buildAudit);
  const otherPhone = await phone.addPhone();
  for (let index = 0; index < 10; index++) {
    await phone.write(answerQuestion, getItemKey(auditId, index), 'yes');
    await otherPhone.write(answerQuestion, getItemKey(auditId, index + 10), 'na');
  }
  await synchronizeAll(phone, otherPhone);
  expect((await getLatestAudit(otherPhone)).score.answerCounts).toEqual({ yes: 10, no: 0, na: 10 });
});

test('a question can be answered before its item has synced', async () => {
  const auditId = await phone.write((transaction) =>
    transaction.create('audit', { date: transaction.today, status: 'draft' }),
  );
  await phone.write(answerQuestion, getItemKey(auditId), 'yes');
  expect((await getLatestAudit()).score).toMatchObject({ answeredCount: 1, unansweredCount: 39 });
});

test('a deleted draft leaves the list', async () => {
  await phone.write(deleteAudit, await phone.write(buildAudit));
  expect(await phone.read(listAudits, 50)).toEqual([]);
});

describe('a corrective task', () => {
  async function addTask(auditId) {
    const { tunnelId } = await phone.write(buildTunnel);
    return phone.write(createCorrectiveTask, getItemKey(auditId), {
      title: 'Dig a drain',
      target: { targetType: 'tunnel', targetId: tunnelId },
      dueDate: '2027-01-16',
    });
  }

  test('is linked to its No', async () => {
    const auditId = await phone.write(buildAudit, ['no']);
    await addTask(auditId);
    const { items } = await phone.read(getChecklist, auditId);
    expect(items[0].task).toMatchObject({ title: 'Dig a drain', status: 'open' });
  });

  test('is refused for a Yes', async () => {
    await expect(addTask(await phone.write(buildAudit, ['yes']))).rejects.toThrow(
      'audits.errors.taskNeedsNo',
    );
  });
});

describe('finalizing', () => {
  test('needs every answer', async () => {
    const auditId = await phone.write(buildAudit, repeatAnswers({ yes: 36 }));
    await expect(phone.write(finalizeAudit, auditId)).rejects.toMatchObject({
      code: 'audits.errors.unanswered',
      params: { count: 4 },
    });
  });

  test('needs a note on each No', async () => {
    const auditId = await phone.write(buildAudit, repeatAnswers({ no: 2, yes: 38 }));
    await phone.write(saveItemNote, getItemKey(auditId), { note: 'The drain is blocked' });
    await expect(phone.write(finalizeAudit, auditId)).rejects.toMatchObject({
      code: 'audits.errors.noteMissing',
      params: { numbers: '2' },
    });
  });

  test('accepts a No that has a note', async () => {
    const auditId = await phone.write(buildAudit, repeatAnswers({ no: 1, yes: 39 }));
    await phone.write(saveItemNote, getItemKey(auditId), { note: 'The drain is blocked' });
    await phone.write(finalizeAudit, auditId);
    expect((await getLatestAudit()).status).toBe('final');
  });

  test.each([
    ['an answer', (auditId) => phone.write(answerQuestion, getItemKey(auditId), 'no')],
    ['a note', (auditId) => phone.write(saveItemNote, getItemKey(auditId), { note: 'Late' })],
    ['a new date', (auditId) => phone.write(updateAudit, auditId, { date: '2027-01-01' })],
    ['deletion', (auditId) => phone.write(deleteAudit, auditId)],
  ])('locks the audit against %s', async (_name, changeAudit) => {
    const auditId = await phone.write(buildAudit, repeatAnswers({ yes: 40 }));
    await phone.write(finalizeAudit, auditId);
    await expect(changeAudit(auditId)).rejects.toThrow('audits.errors.locked');
  });
});
