import { Icon as PaperIcon } from 'react-native-paper'

import { useColors } from '../../hooks/useColors'

export function Icon({ name, color = 'text', size = 24 }) {
  return <PaperIcon source={name} color={useColors()[color]} size={size} />
}
