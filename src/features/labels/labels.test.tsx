import { screen, waitFor } from '@testing-library/react-native';

import { buildTunnel } from '@dev/testing/builders';
import { pressButton, renderApp } from '@dev/testing/renderApp';
import { createTestPhone } from '@dev/testing/testPhone';

let phone;
let device;

async function openLabels(tunnelOptions, getBagIds = () => undefined) {
  const { tunnelId, bagIds } = await phone.write(buildTunnel, tunnelOptions);
  device = await renderApp(phone, {
    route: 'Labels',
    params: { tunnelId, bagIds: getBagIds(bagIds) },
  });
}

async function printLabels(expectedCountText) {
  await screen.findByText(expectedCountText);
  await pressButton('Print');
  await waitFor(() => expect(device.documents).toHaveLength(1));
  return device.documents[0].html;
}

const listCodes = (html) => [...html.matchAll(/<b>(.*?)<\/b>/g)].map(([, code]) => code);

beforeEach(async () => {
  phone = await createTestPhone();
});

test('a print holds the bags of the chosen rows', async () => {
  await openLabels({ rowCount: 3, bagsPerRow: 2 });
  await pressButton('R2', 'checkbox');
  expect(listCodes(await printLabels('2 labels'))).toEqual(['T1-R2-B01', 'T1-R2-B02']);
});

test('selected bags print in the order of their row', async () => {
  await openLabels({}, (bagIds) => [bagIds[3], bagIds[1]]);
  expect(listCodes(await printLabels('2 labels'))).toEqual(['T1-R1-B02', 'T1-R1-B04']);
});

test('each row has a label of its own', async () => {
  await openLabels({ rowCount: 2 });
  await pressButton('Rows', 'radio');
  expect(listCodes(await printLabels('2 labels'))).toEqual(['T1-R1', 'T1-R2']);
});

test('labels past the limit go to a second part', async () => {
  await openLabels({ bagsPerRow: 601 });
  await screen.findByText('600 labels');
  await pressButton('Part 2', 'radio');
  expect(listCodes(await printLabels('1 label'))).toEqual(['T1-R1-B601']);
});

test("markup in a tunnel's name prints as text", async () => {
  await openLabels({ name: 'Hill <i>' });
  expect(await printLabels('4 labels')).toContain('Hill &lt;i&gt;');
});

test('a shared PDF is named after its first label', async () => {
  await openLabels();
  await pressButton('Share PDF');
  await waitFor(() =>
    expect(device.documents).toMatchObject([{ fileName: 'labels-T1-R1-B01.pdf' }]),
  );
});

test('a failed print says what to try', async () => {
  await openLabels();
  device.documentError = new Error('printAsync failed');
  await pressButton('Print');
  expect(await screen.findByText(/^The labels could not be made/)).toBeOnTheScreen();
});

test('a tunnel without bags has nothing to label', async () => {
  await openLabels({ bagsPerRow: 0 });
  expect(await screen.findByText('Nothing to label yet')).toBeOnTheScreen();
});
