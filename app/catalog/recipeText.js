/** Returns `field` of a recipe or step in `language`, else in English, else null. */
export function getLocalizedText(entity, field, language) {
  return entity.translations[language]?.[field] || entity[field] || null
}

/** Replaces each `{{name}}` that `values` has a key for. */
export function fillPlaceholders(text, values) {
  return text.replace(/\{\{\s*(\w+)\s*\}\}/g, (placeholder, name) =>
    Object.hasOwn(values, name) ? values[name] : placeholder,
  )
}

/** Returns a step's title for use inside a sentence. German titles keep their capital, as most start with a noun. */
export function getInlineTitle(step, language) {
  const title = getLocalizedText(step, 'title', language)
  return language === 'de' ? title : title[0].toLowerCase() + title.slice(1)
}
