/** Builds both release bundles as Hermes bytecode, and checks their contents and size. */
import { execFileSync } from 'node:child_process'
import { mkdirSync, readFileSync, statSync } from 'node:fs'
import path from 'node:path'

import { findBundleProblems, formatMegabytes } from './findBundleProblems'

const ROOT_DIRECTORY = path.resolve(__dirname, '..')
const OUTPUT_DIRECTORY = path.join(ROOT_DIRECTORY, 'build/bundles')
// Gradle and Xcode build the bundles that are shipped, so these need no real address.
const API_URL = process.env.LENTUR_API_URL ?? 'https://api.example.com'
const HERMES_COMPILER = path.join(
  path.dirname(require.resolve('hermes-compiler/package.json')),
  'hermesc',
  process.platform === 'darwin' ? 'osx-bin' : 'linux64-bin',
  'hermesc',
)

function runCommand(command: string, commandArguments: string[]) {
  execFileSync(command, commandArguments, {
    cwd: ROOT_DIRECTORY,
    env: { ...process.env, LENTUR_API_URL: API_URL },
    stdio: ['ignore', 'ignore', 'inherit'],
  })
}

function buildBundle(platform: string) {
  const scriptPath = path.join(OUTPUT_DIRECTORY, `${platform}.js`)
  const sourceMapPath = `${scriptPath}.map`
  const bytecodePath = path.join(OUTPUT_DIRECTORY, `${platform}.hbc`)

  runCommand('react-native', [
    'bundle',
    `--platform=${platform}`,
    '--entry-file=index.js',
    '--dev=false',
    '--minify=false',
    // As in Gradle and Xcode. Metro's cache does not notice a change of babel.config.js.
    '--reset-cache',
    `--bundle-output=${scriptPath}`,
    `--sourcemap-output=${sourceMapPath}`,
    `--assets-dest=${path.join(OUTPUT_DIRECTORY, platform)}`,
  ])
  runCommand(HERMES_COMPILER, [
    '-emit-binary',
    '-O',
    '-w',
    '-output-source-map',
    '-out',
    bytecodePath,
    scriptPath,
  ])

  const { sources } = JSON.parse(readFileSync(sourceMapPath, 'utf8')) as { sources: string[] }
  return {
    byteCount: statSync(bytecodePath).size,
    modulePaths: sources.map((source) => path.relative(ROOT_DIRECTORY, source)),
  }
}

mkdirSync(OUTPUT_DIRECTORY, { recursive: true })

for (const platform of ['ios', 'android']) {
  const bundle = buildBundle(platform)
  console.log(
    `${platform}: ${formatMegabytes(bundle.byteCount)} of bytecode, ${bundle.modulePaths.length} modules`,
  )
  for (const problem of findBundleProblems(bundle)) {
    console.error(`${platform}: ${problem}`)
    process.exitCode = 1
  }
}
