import { proCodeSchema } from './proCode';

it('ignores letter case, spaces and hyphens', () => {
  expect(proCodeSchema.parse(' abcd-efgh 2345\n')).toBe('ABCDEFGH2345');
});

it.each(['', 'ABCD-123', 'A'.repeat(17), 'ABCD_1234'])('refuses %j', code => {
  expect(proCodeSchema.safeParse(code).success).toBe(false);
});
