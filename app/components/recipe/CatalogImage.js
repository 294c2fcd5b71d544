import { Image } from 'expo-image'
import { useState } from 'react'
import { StyleSheet } from 'react-native'

import { BUNDLED_IMAGES_BY_URL } from '../../catalog/generated/bundledImages'
import { useRootStore } from '../../context/StoreContext'
import { DOUGH_BALL_ILLUSTRATION } from '../../style/illustrations'
import { Box } from '../core/Box'

/**
 * Shows a catalog `imageUrl`, from the app bundle if it is there. While it is missing, loading or unreachable,
 * `fallbackSource` or the dough ball shows instead.
 */
export function CatalogImage({ imageUrl, fallbackSource, style }) {
  const { apiClient } = useRootStore()
  const [loadedUrl, setLoadedUrl] = useState(null)
  const bundledSource = BUNDLED_IMAGES_BY_URL[imageUrl]
  const localSource = bundledSource ?? fallbackSource

  return (
    <Box fill='divider' aria-hidden style={[styles.frame, style]}>
      <Image
        source={localSource ?? DOUGH_BALL_ILLUSTRATION}
        contentFit={localSource ? 'cover' : 'contain'}
        style={StyleSheet.absoluteFill}
      />
      {Boolean(imageUrl) && !bundledSource && (
        <Image
          source={{ uri: apiClient.resolveUrl(imageUrl) }}
          recyclingKey={imageUrl}
          cachePolicy='memory-disk'
          onLoad={() => setLoadedUrl(imageUrl)}
          style={[StyleSheet.absoluteFill, loadedUrl !== imageUrl && styles.hidden]}
        />
      )}
    </Box>
  )
}

const styles = StyleSheet.create({
  frame: { overflow: 'hidden', pointerEvents: 'none' },
  hidden: { opacity: 0 },
})
