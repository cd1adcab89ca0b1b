// Prints the size of each bundle from `npm run export`, and fails if one holds development code.
const { readFileSync, statSync } = require('node:fs')

const FORBIDDEN_SOURCE = /^\/?(dev|test|e2e|bench|scripts|node_modules\/react-native-web)\//

const { fileMetadata } = JSON.parse(readFileSync('dist/metadata.json', 'utf8'))

for (const platform of ['ios', 'android']) {
  const bundlePath = `dist/${fileMetadata[platform].bundle}`
  const { sources } = JSON.parse(readFileSync(`${bundlePath}.map`, 'utf8'))
  if (!sources.some((source) => /^\/?app\/App\.tsx$/.test(source))) {
    throw new Error(
      `source map of ${bundlePath} must list app/App.tsx relative to the project root`,
    )
  }
  const forbiddenSources = sources.filter((source) => FORBIDDEN_SOURCE.test(source))
  if (forbiddenSources.length > 0) {
    throw new Error(
      `${platform} bundle must hold no development code, found ${forbiddenSources.join(', ')}`,
    )
  }
  console.log(
    `${platform}: ${(statSync(bundlePath).size / 1e6).toFixed(2)} MB, ${sources.length} modules`,
  )
}
