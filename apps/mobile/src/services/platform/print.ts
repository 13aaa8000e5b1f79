import { printAsync } from 'expo-print'
import type { Html } from '@/lib/print/html'

// In points. iOS takes the paper and its margins from here, and Android from the page's own CSS.
const A4 = { width: 595, height: 842, margins: { top: 34, right: 34, bottom: 34, left: 34 } }

/** Opens the system's print dialog. The page goes to it from memory, so no file is written. */
export async function printHtml({ markup }: Html): Promise<void> {
  await printAsync({ html: markup, ...A4 }).catch((error: { code?: string }) => {
    // This is how iOS reports that the user closed the dialog.
    if (error.code !== 'ERR_PRINT_INCOMPLETE') throw new Error('This phone could not print it')
  })
}
