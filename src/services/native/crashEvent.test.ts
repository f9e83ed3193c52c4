import { removeUserData } from './crashEvent';

test('removes the parameters of a failed query', () => {
  const event = removeUserData({
    exception: { values: [{ value: 'Failed query: select ?\nparams: Nimal' }] },
  });
  expect(event.exception.values).toEqual([{ value: 'Failed query: select ?' }]);
});

test('keeps only the account id of the user data', () => {
  const event = removeUserData({
    user: { id: 'a', email: 'b' },
    breadcrumbs: [{}],
    request: { data: 'c' },
    extra: { d: 1 },
  });
  expect(event).toEqual({ user: { id: 'a' }, exception: {} });
});
