import { act, screen, waitFor } from '@testing-library/react-native';

import { saveCrop } from '@/db/commands/crops';
import { listCrops } from '@/db/queries/crops';
import { pressButton, renderApp } from '@dev/testing/renderApp';
import { createTestPhone } from '@dev/testing/testPhone';

let phone;

function recordStatements() {
  const statements = [];
  const { openDatabase } = phone.services.sqlite;
  phone.services.sqlite.openDatabase = async (name) => {
    const connection = await openDatabase(name);
    const execute = (statement, params) => {
      statements.push(statement);
      return connection.execute(statement, params);
    };
    return { ...connection, execute };
  };
  return statements;
}

beforeEach(async () => {
  phone = await createTestPhone();
});

test('the app can be retried after its database failed to open', async () => {
  jest.spyOn(console, 'error').mockImplementationOnce(() => undefined);
  jest.spyOn(phone.services.sqlite, 'openDatabase').mockRejectedValueOnce(new Error('disk full'));
  await renderApp(phone);
  await pressButton('Try again');
  expect(await screen.findByText('Set up your farm')).toBeOnTheScreen();
});

describe('after a pull changed the data of a hidden screen', () => {
  let statements;

  beforeEach(async () => {
    const secondPhone = await phone.addPhone();
    await secondPhone.write(saveCrop, { name: 'Okra', daysToHarvest: 50 });
    await secondPhone.synchronize();
    statements = recordStatements();
    const device = await renderApp(phone, { route: 'Crops' });
    await screen.findByText('No crops yet');
    await pressButton('Add crop');
    await screen.findByText('Another crop');
    statements.length = 0;
    await act(async () => device.setOnline(true));
    await waitFor(async () => expect(await phone.read(listCrops)).toHaveLength(1));
  });

  test('its query does not run', () => {
    expect(statements.filter((statement) => statement.includes('from "crops" left join'))).toEqual(
      [],
    );
  });

  test('it shows the new data on return', async () => {
    await pressButton('Back');
    expect(await screen.findByText('Okra')).toBeOnTheScreen();
  });
});
