const MAX_BYTE_COUNT = 5_000_000
const NON_RELEASE_DIRECTORIES = ['dev/', 'e2e/', 'test/']

type Bundle = {
  byteCount: number
  /** Relative to the repository's root. */
  modulePaths: string[]
}

export function formatMegabytes(byteCount: number) {
  return `${(byteCount / 1_000_000).toFixed(2)} MB`
}

export function findBundleProblems({ byteCount, modulePaths }: Bundle) {
  const problems = modulePaths
    .filter((modulePath) => NON_RELEASE_DIRECTORIES.some((name) => modulePath.startsWith(name)))
    .map((modulePath) => `the release bundle contains ${modulePath}`)

  if (byteCount > MAX_BYTE_COUNT) {
    problems.push(`the bytecode exceeds the limit of ${formatMegabytes(MAX_BYTE_COUNT)}`)
  }
  return problems
}
