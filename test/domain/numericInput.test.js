import { parseDecimal } from '../../app/domain/numericInput'

it.each([
  ['280', 280],
  ['0', 0],
  ['065', 65],
  ['2.5', 2.5],
  ['2,5', 2.5],
  ['2,50', 2.5],
  ['2,', 2],
  ['2.', 2],
  [',5', 0.5],
  ['+20', 20],
  ['-5', -5],
  [' 2,5\n', 2.5],
  ['250g', 250],
  ['250\u00a0G', 250],
  ['62,5\u202f%', 62.5],
  ['24 h', 24],
  ['20°', 20],
  ['20 °C', 20],
  ['20℃', 20],
  ['71F', 71],
  ['２，５', 2.5],
])('parses %j as %d', (text, expectedValue) => {
  expect(parseDecimal(text)).toBe(expectedValue)
})

it.each([
  '',
  ' ',
  ',',
  '-',
  'g',
  'four',
  '2,,5',
  '2.5.1',
  '1.000,5',
  '2 5',
  '8-24',
  '1:30',
  '1h30',
  '1/2',
  '1½',
  '0,25 kg',
  '1e2',
  '0x10',
  'Infinity',
])('rejects %j', text => {
  expect(parseDecimal(text)).toBeNull()
})

it('rejects a digit sequence that overflows a number', () => {
  expect(parseDecimal('9'.repeat(400))).toBeNull()
})
