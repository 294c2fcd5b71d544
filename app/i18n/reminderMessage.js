import { getInlineTitle, getLocalizedText } from '../catalog/recipeText'
import { i18n } from '.'

export function createReminderMessage({ recipe }, { stage, announcedStep }) {
  const recipeTitle = getLocalizedText(recipe, 'title', i18n.language)
  const stepTitle = getInlineTitle(announcedStep, i18n.language)
  return { title: i18n.t(`reminder.title.${stage}`), body: `${recipeTitle}: ${stepTitle}` }
}
