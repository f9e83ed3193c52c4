import fc from 'fast-check';

import { createTraceCode } from './traceCodes';

test('a trace code has eight upper-case characters, none of them ambiguous', () => {
  fc.assert(
    fc.property(fc.uuid({ version: 7 }), (pickingId) => {
      expect(createTraceCode(pickingId)).toMatch(/^(?!.*[BILOSUZ])[2-9A-Z]{8}$/);
    }),
    { seed: 1 },
  );
});

test('two ids from the same millisecond have different trace codes', () => {
  expect(createTraceCode('01a2b3c4-d5e6-7000-8000-00a1b2c3d4e5')).not.toBe(
    createTraceCode('01a2b3c4-d5e6-7000-8000-00a1b2c3d4e6'),
  );
});
