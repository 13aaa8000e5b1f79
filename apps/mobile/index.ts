// The system starts a background task without drawing a screen, so no route may be what defines it.
import '@/services/platform/backgroundSending'
import 'expo-router/entry'
