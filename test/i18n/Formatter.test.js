import { parseDecimal } from '../../app/domain/numericInput'
import { Formatter } from '../../app/i18n/Formatter'

function createFormatter(languageTag, options) {
  const [language] = languageTag.split('-')
  return new Formatter({ language, languageTag, uses24hourClock: true, tempUnit: 'C', ...options })
}

describe('quantities', () => {
  it.each([
    ['en-GB', 14.9, 1, '14.9\u00a0g'],
    ['de-DE', 14.9, 1, '14,9\u00a0g'],
    ['de-CH', 14.9, 1, '14.9\u00a0g'],
    ['de-DE', 8000, 0, '8000\u00a0g'],
    ['en-GB', 18, 1, '18.0\u00a0g'],
    ['en-GB', 0.1 + 0.2, undefined, '0.3\u00a0g'],
  ])('formats in %s %d g with %p fraction digits as %s', (languageTag, value, fractionDigits, expectedText) => {
    expect(createFormatter(languageTag).formatQuantity(value, 'g', fractionDigits)).toBe(expectedText)
  })

  it('adds no space to a quantity without a unit', () => {
    expect(createFormatter('en-GB').formatQuantity(20, '')).toBe('20')
  })

  it.each(['en-US', 'en-DE', 'de-AT', 'de-CH'])('formats a number in %s that parseDecimal reads back', languageTag => {
    expect(parseDecimal(createFormatter(languageTag).formatNumber(2.75))).toBe(2.75)
  })

  it.each([
    [0.7, '0.70\u00a0g'],
    [1, '1.0\u00a0g'],
  ])('formats %d g of yeast as %s', (yeastG, expectedText) => {
    expect(createFormatter('en-GB').formatYeast(yeastG)).toBe(expectedText)
  })

  it.each([
    ['C', '21,7\u00a0°C'],
    ['F', '71\u00a0°F'],
  ])('formats a temperature in °%s as %s', (tempUnit, expectedText) => {
    expect(createFormatter('de-DE', { tempUnit }).formatTemperature(21.6667)).toBe(expectedText)
  })

  it.each([
    [45, '45\u00a0min'],
    [2880, '48\u00a0h'],
    [1025, '17\u00a0h 5\u00a0min'],
  ])('formats %d minutes as %s', (durationMin, expectedText) => {
    expect(createFormatter('en-GB').formatDuration(durationMin)).toBe(expectedText)
  })

  it.each([
    [1.5, 48, '1,5–48\u00a0h'],
    [2, 2, '2\u00a0h'],
  ])('formats a rise range from %d to %d h as %s', (minRiseH, maxRiseH, expectedText) => {
    expect(createFormatter('de-DE').formatRiseRange({ minRiseH, maxRiseH })).toBe(expectedText)
  })
})

describe('times', () => {
  const saturdayNightMs = Date.parse('2027-01-09T23:30')

  it.each([
    ['en-US', true, '19:05', /^19:05$/],
    ['en-US', true, '00:05', /^0?0:05$/],
    ['en-US', false, '00:05', /^12:05\sAM$/],
    ['en-GB', false, '12:05', /^12:05\spm$/],
    ['de-DE', false, '19:05', /^7:05\sPM$/],
    ['en-US', null, '19:05', /^7:05\sPM$/],
    ['de-DE', null, '19:05', /^19:05$/],
  ])('formats in %s with uses24hourClock %p the time %s', (languageTag, uses24hourClock, time, expectedPattern) => {
    const formatter = createFormatter(languageTag, { uses24hourClock })

    expect(formatter.formatTime(Date.parse(`2027-01-09T${time}`))).toMatch(expectedPattern)
  })

  it.each([
    ['en-GB', '2027-01-08', 'yesterday'],
    ['en-GB', '2027-01-09', 'today'],
    ['en-GB', '2027-01-10', 'tomorrow'],
    ['en-GB', '2027-01-15', 'Friday'],
    ['en-US', '2027-01-16', 'Sat, Jan 16'],
    ['de-DE', '2027-01-10', 'morgen'],
    ['de-DE', '2027-01-11', 'Montag'],
  ])('names in %s the day %s as %s', (languageTag, date, expectedText) => {
    expect(createFormatter(languageTag).formatDay(Date.parse(`${date}T00:10`), saturdayNightMs)).toBe(expectedText)
  })

  it('formats the end of 24 h across the daylight saving change as 20:00', () => {
    const startTimeMs = Date.parse('2027-03-27T19:00')

    expect(createFormatter('de-DE').formatDayAndTime(startTimeMs + 86_400_000, startTimeMs)).toBe('morgen, 20:00')
  })

  it('formats a month with its year', () => {
    expect(createFormatter('de-DE').formatMonth(saturdayNightMs)).toBe('Januar 2027')
  })
})

describe('formatRecipeText', () => {
  const step = { text: '{{pizzaCount}} × {{ballWeight}} at {{ovenTemp}}', translations: {} }
  const context = { recipe: { ovenTempC: 250 }, inputs: { pizzaCount: 6, ballWeightG: 280 } }

  it.each([
    ['C', '6 × 280\u00a0g at 250\u00a0°C'],
    ['F', '6 × 280\u00a0g at 475\u00a0°F'],
  ])('fills the placeholders in °%s', (tempUnit, expectedText) => {
    expect(createFormatter('en-GB', { tempUnit }).formatRecipeText(step, 'text', context)).toBe(expectedText)
  })

  it('returns null for a missing field', () => {
    expect(createFormatter('en-GB').formatRecipeText(step, 'readinessText', context)).toBeNull()
  })
})
