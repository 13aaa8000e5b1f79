import { mkdir, readFile, writeFile } from 'node:fs/promises'
import { createRequire } from 'node:module'
import { basename } from 'node:path'
import subsetFont from 'subset-font'
import { glob } from 'tinyglobby'

const require = createRequire(import.meta.url)

const INTER_WEIGHTS = ['400Regular', '500Medium', '600SemiBold']
const ICON_SET = '@expo/vector-icons/build/vendor/react-native-vector-icons'

const between = (first: number, last: number): string =>
  String.fromCodePoint(...Array.from({ length: last - first + 1 }, (_, at) => first + at))

// Latin with its accents, and Tshivenda's letters. The browser finds a font for anything else.
const LETTERS = `${between(0x20, 0x7e)}${between(0xa0, 0x17f)}ḒḓḼḽṄṅṊṋṰṱ–—‘’“”•…→↑↓`

/** The icons whose names stand in quotes in the app's source, each with its outline form. */
async function iconsInUse(): Promise<string> {
  const codes: Record<string, number> = require(`${ICON_SET}/glyphmaps/Ionicons.json`)
  const files = await glob('apps/mobile/{app,src}/**/*.{ts,tsx}')
  const source = (await Promise.all(files.map(file => readFile(file, 'utf8')))).join('\n')
  const quoted = new Set(source.match(/(?<=['"])[a-z-]+(?=['"])/g))
  return Object.entries(codes)
    .filter(([name]) => quoted.has(name) || quoted.has(name.replace(/-outline$/, '')))
    .map(([, code]) => String.fromCodePoint(code))
    .join('')
}

/** Writes WOFF2 subsets, which metro.config.js puts in place of the whole fonts. */
export async function subsetWebFonts(folder: string): Promise<void> {
  const write = async (font: string, characters: string): Promise<void> => {
    const whole = await readFile(require.resolve(font))
    const subset = await subsetFont(whole, characters, { targetFormat: 'woff2' })
    await writeFile(`${folder}/${basename(font, '.ttf')}.woff2`, subset)
  }
  await mkdir(folder, { recursive: true })
  for (const weight of INTER_WEIGHTS)
    await write(`@expo-google-fonts/inter/${weight}/Inter_${weight}.ttf`, LETTERS)
  await write(`${ICON_SET}/Fonts/Ionicons.ttf`, await iconsInUse())
}
