import { mixColors } from './mixColors';

test('each channel moves towards the other colour by the ratio', () => {
  expect(mixColors('#00FF08', '#FF0000', 0.25)).toBe('#40bf06');
});
