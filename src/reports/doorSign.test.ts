import { combineDateAndTime } from '@/domain/dates';

import { buildDoorSign } from './doorSign';
import { renderDocument } from './layout';

function renderSign(name) {
  const restriction = {
    type: 'rei',
    name,
    endsAt: combineDateAndTime('2027-07-02', '16:30'),
    windows: [],
  };
  return renderDocument(buildDoorSign(restriction, { farmName: 'Hill View', language: 'en' }), '');
}

test.each(['No entry', 'ඇතුළු වීම තහනම්', 'உள்ளே செல்லத் தடை', 'Until 2 Jul 2027, 4:30\u00A0PM'])(
  'the door sign says "%s"',
  (text) => {
    expect(renderSign('T3')).toContain(text);
  },
);

test('a typed name stays text', () => {
  expect(renderSign('<b>')).toContain('<h1>&lt;b&gt;</h1>');
});
