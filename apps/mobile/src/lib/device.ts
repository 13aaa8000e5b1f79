import { createDevice, createHttpTransport } from '@mcr/offline'
import AsyncStorage from '@react-native-async-storage/async-storage'
import { http } from '@/services/api/http'
import { clock } from '@/services/platform/clock'
import { cryptography } from '@/services/storage/cryptography'
import { forgetForms } from '@/services/storage/formStore'
import { secrets } from '@/services/storage/secrets'
import { announce } from './announce'

/** This phone's accounts, stores and queues. Every rule about them lives in @mcr/offline. */
export const device = createDevice({
  storage: AsyncStorage,
  secrets,
  cryptography,
  clock,
  transport: createHttpTransport(http),
  announce,
  onWipe: forgetForms,
})
