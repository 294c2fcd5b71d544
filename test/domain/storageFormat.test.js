import { getHistoryKey, parseValue, serializeValue } from '../../app/domain/storageFormat'

const hasEvents = value => value.events.length > 0

it('builds a history key from finishedAt and the ID', () => {
  expect(getHistoryKey({ id: 'a1', finishedAt: '2027-01-09T09:00:00.000Z' })).toBe('bake:2027-01-09T09:00:00.000Z:a1')
})

it('round-trips a valid value', () => {
  expect(parseValue(serializeValue({ events: [1] }), hasEvents)).toEqual({ value: { events: [1] }, isCorrupt: false })
})

it('does not report a missing value as corrupt', () => {
  expect(parseValue(null, hasEvents)).toEqual({ value: null, isCorrupt: false })
})

it.each([
  ['empty text', ''],
  ['truncated JSON', '{"schemaVersion":1,"eve'],
  ['JSON null', 'null'],
  ['a missing schemaVersion', '{"events":[1]}'],
  ['an unknown schemaVersion', '{"schemaVersion":2,"events":[1]}'],
  ['a value that fails validation', '{"schemaVersion":1,"events":[]}'],
  ['a value on which validation throws', '{"schemaVersion":1}'],
])('reports %s as corrupt', (_, text) => {
  expect(parseValue(text, hasEvents)).toEqual({ value: null, isCorrupt: true })
})
