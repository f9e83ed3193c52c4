import { createTestPhone } from '@dev/testing/testPhone';

import { findRecord } from './queries/records';
import { getUnsyncedCounts } from './queries/syncState';
import { runWithUndoLog, undoCommand } from './undo';

let phone;
let buyerId;

const renameBuyer = (name) => (transaction) => transaction.update('buyer', buyerId, { name });
const getBuyer = (id = buyerId) => phone.read(findRecord, 'buyer', id);

beforeEach(async () => {
  phone = await createTestPhone();
  buyerId = await phone.write((transaction) =>
    transaction.create('buyer', { name: 'Nimal', contact: '077' }),
  );
});

test('a failed command writes neither rows nor queue entries', async () => {
  const command = async (transaction) => {
    await renameBuyer('Kamal')(transaction);
    await transaction.create('buyer', { name: 'Sunil' });
    throw new Error('refused');
  };
  await expect(phone.write(command)).rejects.toThrow('refused');
  expect(await getBuyer()).toMatchObject({ name: 'Nimal' });
  expect(await phone.read(getUnsyncedCounts)).toMatchObject({ recordCount: 1 });
});

test('an update keeps the fields that it leaves out', async () => {
  await phone.write(renameBuyer('Kamal'));
  expect(await getBuyer()).toMatchObject({ name: 'Kamal', contact: '077' });
});

test('updatedAt increases when the clock goes back', async () => {
  const before = await getBuyer();
  phone.clock.setTime('2020-01-01T00:00');
  await phone.write(renameBuyer('Kamal'));
  expect(Date.parse((await getBuyer()).updatedAt)).toBe(Date.parse(before.updatedAt) + 1);
});

test('subscribers learn which tables changed', async () => {
  const listener = jest.fn();
  phone.database.subscribe(listener);
  await phone.write(renameBuyer('Kamal'));
  expect(listener).toHaveBeenCalledWith({
    changedTables: new Set(['buyers', 'sync_queue']),
    hasLocalEdits: true,
  });
});

describe('undo', () => {
  const runUndoable = (command) =>
    phone.write((transaction) => runWithUndoLog(transaction, command));
  const runUndo = (undoLog) => phone.write((transaction) => undoCommand(transaction, undoLog));

  test('restores an edited record', async () => {
    await runUndo((await runUndoable(renameBuyer('Kamal'))).undoLog);
    expect(await getBuyer()).toMatchObject({ name: 'Nimal' });
  });

  test('restores every field of a record that was written twice', async () => {
    const { undoLog } = await runUndoable(async (transaction) => {
      await transaction.update('buyer', buyerId, { name: 'Kamal' });
      await transaction.update('buyer', buyerId, { name: 'Sunil', contact: null });
    });
    await runUndo(undoLog);
    expect(await getBuyer()).toMatchObject({ name: 'Nimal', contact: '077' });
  });

  test('deletes a created record', async () => {
    const { result, undoLog } = await runUndoable((transaction) =>
      transaction.create('buyer', { name: 'Sunil' }),
    );
    await runUndo(undoLog);
    expect(await getBuyer(result)).toMatchObject({ deleted: true });
  });

  test('is refused after a later edit', async () => {
    const { undoLog } = await runUndoable(renameBuyer('Kamal'));
    await phone.write(renameBuyer('Sunil'));
    await expect(runUndo(undoLog)).rejects.toThrow('undoOutdated');
  });
});
