import { screen } from '@testing-library/react-native';

import { createIssueReport, setIssuesResolved } from '@/db/commands/healthIssues';
import { listAffectedPlants, listIssueReports } from '@/db/queries/healthIssues';
import { buildPlantedTunnel } from '@dev/testing/builders';
import { fillField, pressButton, renderApp } from '@dev/testing/renderApp';
import { createTestPhone } from '@dev/testing/testPhone';

let phone;
let plantIds;

const reportThrips = () =>
  phone.write(createIssueReport, plantIds, {
    type: 'pest',
    severity: 2,
    name: 'Thrips',
    date: '2027-01-09',
  });

beforeEach(async () => {
  phone = await createTestPhone('2027-01-09T07:20');
  ({ plantIds } = await phone.write(buildPlantedTunnel, { bagsPerRow: 2 }));
});

test('the form reports one issue for a selection of plants', async () => {
  await renderApp(phone, { route: 'HealthIssueForm', params: { plantIds } });
  await pressButton('Disease', 'radio');
  await pressButton('Severe', 'radio');
  await pressButton('Leaf curl', 'radio');
  await pressButton('Save');
  await screen.findByText('Saved');
  expect(await phone.read(listIssueReports, 'open', 50)).toMatchObject([
    { type: 'disease', severity: 3, name: 'Leaf curl', plantCount: 2 },
  ]);
});

test('the form sets the chosen health', async () => {
  await renderApp(phone, { route: 'HealthIssueForm', params: { plantIds } });
  await pressButton('Diseased', 'radio');
  await pressButton('Save');
  await screen.findByText('Saved');
  const [{ reportId }] = await phone.read(listIssueReports, 'open', 50);
  expect(await phone.read(listAffectedPlants, reportId, 50)).toMatchObject([
    { health: 'diseased' },
    { health: 'diseased' },
  ]);
});

test('an issue reported from the empty list appears in it', async () => {
  await renderApp(phone, { route: 'HealthIssues' });
  await screen.findByText('No open issues');
  await pressButton('Report an issue');
  await pressButton('T1-R1-B02-1');
  await pressButton('Save');
  expect(await screen.findByText('T1-R1-B02-1 · Today')).toBeOnTheScreen();
});

test('the More tile counts open issues', async () => {
  await reportThrips();
  await renderApp(phone);
  await pressButton('More', 'tab');
  expect(await screen.findByText('1 open')).toBeOnTheScreen();
});

test('a resolved issue leaves the open list', async () => {
  await reportThrips();
  await renderApp(phone, { route: 'HealthIssues' });
  await pressButton('Thrips');
  await pressButton('Resolve for all plants');
  await screen.findByText('Resolved');
  await pressButton('Back');
  expect(await screen.findByText('No open issues')).toBeOnTheScreen();
});

test('one plant is resolved by itself', async () => {
  await renderApp(phone, { route: 'HealthIssue', params: { reportId: await reportThrips() } });
  await pressButton('Resolve for T1-R1-B01-1');
  expect(await screen.findByText('Closed for 1 of 2 plants')).toBeOnTheScreen();
});

test('a resolved issue can be reopened', async () => {
  const reportId = await reportThrips();
  await phone.write(setIssuesResolved, { reportId }, true);
  await renderApp(phone, { route: 'HealthIssue', params: { reportId } });
  await pressButton('Reopen');
  expect(await screen.findByText('Closed for 0 of 2 plants')).toBeOnTheScreen();
});

test('an edited note shows on the issue', async () => {
  await renderApp(phone, { route: 'HealthIssue', params: { reportId: await reportThrips() } });
  await pressButton('Edit');
  await fillField('Note', 'Near the door');
  await pressButton('Save');
  expect(await screen.findByText('Near the door')).toBeOnTheScreen();
});

test('a deleted issue leaves the list', async () => {
  await reportThrips();
  await renderApp(phone, { route: 'HealthIssues' });
  await pressButton('Thrips');
  await pressButton('Edit');
  await pressButton('Delete');
  await screen.findByText('Delete Thrips?');
  await pressButton('Delete');
  expect(await screen.findByText('No open issues')).toBeOnTheScreen();
});
