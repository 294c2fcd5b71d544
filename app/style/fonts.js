// Importing from a package root would bundle every weight of the family.
import { AtkinsonHyperlegible_400Regular } from '@expo-google-fonts/atkinson-hyperlegible/400Regular'
import { AtkinsonHyperlegible_700Bold } from '@expo-google-fonts/atkinson-hyperlegible/700Bold'
import { EBGaramond_500Medium } from '@expo-google-fonts/eb-garamond/500Medium'

import { FONT_FAMILIES } from './tokens'

export const FONT_FILES = {
  [FONT_FAMILIES.serif]: EBGaramond_500Medium,
  [FONT_FAMILIES.regular]: AtkinsonHyperlegible_400Regular,
  [FONT_FAMILIES.bold]: AtkinsonHyperlegible_700Bold,
}
