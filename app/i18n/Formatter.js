import { fillPlaceholders, getLocalizedText } from '../catalog/recipeText'
import { countCalendarDays, splitMinutes } from '../domain/duration'
import { convertFromCelsius, convertToOvenSetting } from '../domain/temperature'
import { getYeastFractionDigits } from '../domain/yeast'
import { i18n } from '.'

const RELATIVE_DAY_KEYS = { '-1': 'time.yesterday', 0: 'time.today', 1: 'time.tomorrow' }
const DAYS_PER_WEEK = 7

/** Formats numbers, times and recipe text for one locale, clock setting and temperature unit. */
export class Formatter {
  #languageTag
  #hourCycle
  #tempUnit
  #translate
  // Constructing an Intl formatter is slow on Hermes.
  #intlFormatsByOptions = new Map()

  /** `uses24hourClock` is null if the phone does not report it; the locale then decides. */
  constructor({ language, languageTag, uses24hourClock, tempUnit }) {
    this.language = language
    this.#languageTag = languageTag
    this.#tempUnit = tempUnit
    this.#translate = i18n.getFixedT(language)
    if (uses24hourClock !== null) this.#hourCycle = uses24hourClock ? 'h23' : 'h12'
  }

  /** Without `fractionDigits`, shows up to two and no trailing zeros. */
  formatNumber(value, fractionDigits) {
    return this.#getIntlFormat(Intl.NumberFormat, {
      useGrouping: false,
      minimumFractionDigits: fractionDigits ?? 0,
      maximumFractionDigits: fractionDigits ?? 2,
    }).format(value)
  }

  formatQuantity(value, unit, fractionDigits) {
    return `${this.formatNumber(value, fractionDigits)}\u00a0${unit}`.trim()
  }

  formatYeast(yeastG) {
    return this.formatQuantity(yeastG, 'g', getYeastFractionDigits(yeastG))
  }

  formatPortions({ pizzaCount, ballWeightG }) {
    return `${pizzaCount}\u00a0×\u00a0${this.formatQuantity(ballWeightG, 'g')}`
  }

  formatRiseRange({ minRiseH, maxRiseH }) {
    if (minRiseH === maxRiseH) return this.formatQuantity(maxRiseH, 'h')
    return `${this.formatNumber(minRiseH)}–${this.formatQuantity(maxRiseH, 'h')}`
  }

  formatTemperature(temperatureC) {
    return this.formatQuantity(convertFromCelsius(temperatureC, this.#tempUnit), `°${this.#tempUnit}`)
  }

  formatOvenTemperature(temperatureC) {
    return this.formatQuantity(convertToOvenSetting(temperatureC, this.#tempUnit), `°${this.#tempUnit}`)
  }

  formatDuration(durationMin) {
    const { hours, minutes } = splitMinutes(durationMin)
    if (hours === 0) return this.formatQuantity(minutes, 'min')
    if (minutes === 0) return this.formatQuantity(hours, 'h')
    return `${this.formatQuantity(hours, 'h')} ${this.formatQuantity(minutes, 'min')}`
  }

  formatTime(timeMs) {
    return this.#formatDateTime(timeMs, { hour: 'numeric', minute: '2-digit', hourCycle: this.#hourCycle })
  }

  /** Names the day of `timeMs` as seen from `currentTimeMs`: "today", "tomorrow", a weekday or a date. */
  formatDay(timeMs, currentTimeMs) {
    const dayOffset = countCalendarDays(currentTimeMs, timeMs)
    if (dayOffset in RELATIVE_DAY_KEYS) return this.#translate(RELATIVE_DAY_KEYS[dayOffset])
    if (Math.abs(dayOffset) < DAYS_PER_WEEK) return this.#formatDateTime(timeMs, { weekday: 'long' })
    return this.formatDate(timeMs)
  }

  formatDayAndTime(timeMs, currentTimeMs) {
    return `${this.formatDay(timeMs, currentTimeMs)}, ${this.formatTime(timeMs)}`
  }

  formatDate(timeMs) {
    return this.#formatDateTime(timeMs, { weekday: 'short', day: 'numeric', month: 'short' })
  }

  formatMonth(timeMs) {
    return this.#formatDateTime(timeMs, { month: 'long', year: 'numeric' })
  }

  /** Returns the title of a recipe or step. */
  formatTitle(entity) {
    return getLocalizedText(entity, 'title', this.language)
  }

  formatFlourName(recipe) {
    return getLocalizedText(recipe, 'flourName', this.language)
  }

  /** Returns `field` of a recipe or step with its placeholders filled, or null if it has no such text. */
  formatRecipeText(entity, field, { recipe, inputs }) {
    const text = getLocalizedText(entity, field, this.language)
    if (text === null) return null

    return fillPlaceholders(text, {
      pizzaCount: inputs.pizzaCount,
      ballWeight: this.formatQuantity(inputs.ballWeightG, 'g'),
      ovenTemp: this.formatOvenTemperature(recipe.ovenTempC),
    })
  }

  #formatDateTime(timeMs, options) {
    return this.#getIntlFormat(Intl.DateTimeFormat, options).format(timeMs)
  }

  #getIntlFormat(IntlFormat, options) {
    const cacheKey = JSON.stringify(options)
    if (!this.#intlFormatsByOptions.has(cacheKey)) {
      this.#intlFormatsByOptions.set(cacheKey, new IntlFormat(this.#languageTag, options))
    }
    return this.#intlFormatsByOptions.get(cacheKey)
  }
}
