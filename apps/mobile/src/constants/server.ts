import Constants from 'expo-constants'

export const SERVER_URL: string = Constants.expoConfig?.extra?.apiUrl
