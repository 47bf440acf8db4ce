import { parseMah } from '../../src/domain/parseMah';

test.each([
  '1950',
  '01950',
  '1,950',
  '1.950',
  '1 950',
  '1\u202F950',
  '1’950',
  ' 1950 ',
  '1950 mAh',
  '１９５０',
])('parseMah reads "%s" as 1950', text => {
  expect(parseMah(text)).toBe(1950);
});

test.each([
  '2,05',
  '2.05',
  '1e3',
  '0.850',
  '1950.5',
  '19 50',
  '-1950',
  '0x10',
  '1.9 Ah',
  'mAh',
  '',
])('parseMah refuses "%s"', text => {
  expect(parseMah(text)).toBeNull();
});
