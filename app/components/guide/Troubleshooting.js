import { useTranslation } from 'react-i18next'

import { AppText } from '../core/AppText'
import { Disclosure } from '../core/Disclosure'

/** `text` has one paragraph per problem. A paragraph's opening question is set in bold. */
export function Troubleshooting({ text, onExpand }) {
  const { t } = useTranslation()

  return (
    <Disclosure label={t('guide.troubleshooting')} onExpand={onExpand}>
      {text.split('\n\n').map((paragraph, index) => {
        const answerIndex = paragraph.indexOf('?') + 1
        return (
          <AppText key={index}>
            <AppText variant='bodyBold'>{paragraph.slice(0, answerIndex)}</AppText>
            {paragraph.slice(answerIndex)}
          </AppText>
        )
      })}
    </Disclosure>
  )
}
