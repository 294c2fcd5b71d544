import { AppText } from './AppText'
import { Section } from './Section'

/** Renders nothing if `text` is null. */
export function TextSection({ title, text }) {
  if (text === null) return null

  return (
    <Section title={title}>
      <AppText color='textMuted'>{text}</AppText>
    </Section>
  )
}
