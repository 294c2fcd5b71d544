import { NavigationContainer, useNavigationContainerRef } from '@react-navigation/native'
import { createNativeStackNavigator } from '@react-navigation/native-stack'
import { hide as hideSplashScreen } from 'expo-splash-screen'
import { useMemo } from 'react'
import { useReducedMotion } from 'react-native-reanimated'

import { useRootStore } from '../context/StoreContext'
import { useAppLifecycle } from '../hooks/useAppLifecycle'
import { useExpiryHaptic } from '../hooks/useExpiryHaptic'
import { useThemes } from '../hooks/useThemes'
import { BakeSummaryScreen } from '../screens/BakeSummaryScreen'
import { CalculatorScreen } from '../screens/CalculatorScreen'
import { GuideScreen } from '../screens/GuideScreen'
import { HistoryScreen } from '../screens/HistoryScreen'
import { HomeScreen } from '../screens/HomeScreen'
import { RecipeDetailScreen } from '../screens/RecipeDetailScreen'
import { RecipesScreen } from '../screens/RecipesScreen'
import { SettingsScreen } from '../screens/SettingsScreen'
import { createLinking } from './linking'

const Stack = createNativeStackNavigator()

/** Mount it only once the stores have loaded. */
export function AppNavigator({ reminders }) {
  const { bakeStore } = useRootStore()
  const navigationRef = useNavigationContainerRef()
  const linking = useMemo(() => createLinking({ reminders, bakeStore }), [reminders, bakeStore])
  const screenOptions = {
    headerShown: false,
    // iOS 26 otherwise swipes back from anywhere on the screen, also on a slider or the pager.
    fullScreenGestureEnabled: false,
    animation: useReducedMotion() ? 'none' : 'default',
  }
  useAppLifecycle()
  useExpiryHaptic()

  function saveGuideVisibility() {
    bakeStore.setGuideOpen(navigationRef.getCurrentRoute().name === 'Guide')
  }

  function handleReady() {
    hideSplashScreen()
    saveGuideVisibility()
  }

  return (
    <NavigationContainer
      ref={navigationRef}
      theme={useThemes().navigation}
      linking={linking}
      onReady={handleReady}
      onStateChange={saveGuideVisibility}
    >
      <Stack.Navigator screenOptions={screenOptions}>
        <Stack.Screen name='Home' component={HomeScreen} />
        <Stack.Screen name='Recipes' component={RecipesScreen} />
        <Stack.Screen name='RecipeDetail' component={RecipeDetailScreen} />
        <Stack.Screen name='Calculator' component={CalculatorScreen} />
        <Stack.Screen name='Guide' component={GuideScreen} />
        <Stack.Screen name='History' component={HistoryScreen} />
        <Stack.Screen name='BakeSummary' component={BakeSummaryScreen} />
        <Stack.Screen name='Settings' component={SettingsScreen} />
      </Stack.Navigator>
    </NavigationContainer>
  )
}
