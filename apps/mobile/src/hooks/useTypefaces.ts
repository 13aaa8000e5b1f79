import { Inter_400Regular } from '@expo-google-fonts/inter/400Regular'
import { Inter_500Medium } from '@expo-google-fonts/inter/500Medium'
import { Inter_600SemiBold } from '@expo-google-fonts/inter/600SemiBold'
import Ionicons from '@expo/vector-icons/Ionicons'
import { useFonts } from 'expo-font'

const TYPEFACES = { Inter_400Regular, Inter_500Medium, Inter_600SemiBold, ...Ionicons.font }

/** True once text can be drawn. A font that fails to load must not keep a nurse from her work. */
export function useTypefaces(): boolean {
  const [loaded, failure] = useFonts(TYPEFACES)
  return loaded || failure !== null
}
