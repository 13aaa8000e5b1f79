// TypeScript knows the browser's and Node's APIs, and the tests run where both exist. Hermes has
// neither, so this reads the source of what really went into each phone bundle.
const { globSync } = require('tinyglobby')
const { readFileSync } = require('node:fs')

const WEB_ONLY_MODULE =
  /^(?!.*node_modules).*\.web\.tsx?$|\/(idb-keyval|pdfjs-dist|react-native-web)\//
const NOT_ON_A_PHONE = new RegExp(
  [
    /(?<![.\w])(document|window|navigator|localStorage|indexedDB|crypto|Buffer)\.\w+/,
    /\b(BroadcastChannel|CompressionStream|DOMParser|isSecureContext)\b/,
    /\bIntl\.(DisplayNames|ListFormat|PluralRules|RelativeTimeFormat|Segmenter)\b/,
    /\.(toSorted|fromAsync|toBase64|fromBase64|isWellFormed|toWellFormed)\(/,
  ]
    .map(({ source }) => source)
    .join('|'),
  'g',
)

function faultsIn(platform) {
  const [map] = globSync(`dist/_expo/static/js/${platform}/*.map`)
  const { sources, sourcesContent } = JSON.parse(readFileSync(map, 'utf8'))
  return sources.flatMap((file, place) => {
    if (WEB_ONLY_MODULE.test(file)) return `${platform}: ${file} is for the browser`
    if (file.includes('node_modules') || !/\.tsx?$/.test(file)) return []
    const found = sourcesContent[place].match(NOT_ON_A_PHONE) ?? []
    return found.map(name => `${platform}: ${file} uses ${name}, which a phone lacks`)
  })
}

const faults = ['ios', 'android'].flatMap(faultsIn)
console.log(faults.join('\n') || 'Both bundles keep to what a phone has.')
process.exitCode = faults.length ? 1 : 0
