import { dialableNumber } from '@mcr/domain'
import { Linking } from 'react-native'
import { showSnackbar } from '@/components/ui/showSnackbar'

/** Opens the dialler. A tablet may have none, and then the number is shown. */
export function dial(phone: string): void {
  const number = dialableNumber(phone) ?? phone.replace(/[^\d+]/g, '')
  Linking.openURL(`tel:${number}`).catch(() => showSnackbar(`Call ${phone} from a phone`))
}
