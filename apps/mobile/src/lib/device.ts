import { createDevice, createHttpTransport, systemClock, withSpareCopy } from '@mcr/offline'
import AsyncStorage from '@react-native-async-storage/async-storage'
import { http } from '@/services/api/http'
import { cryptography } from '@/services/storage/cryptography'
import { forgetForms } from '@/services/storage/formStore'
import { secrets } from '@/services/storage/secrets'
import { spareStorage } from '@/services/storage/spareStorage'
import { announce } from './announce'

/** This phone's accounts, stores and queues. Every rule about them lives in @mcr/offline. */
export const device = createDevice({
  storage: withSpareCopy(AsyncStorage, spareStorage),
  secrets,
  cryptography,
  clock: systemClock,
  transport: createHttpTransport(http),
  announce,
  onWipe: forgetForms,
})
