const { withXcodeProject } = require('expo/config-plugins')

/**
 * Makes an iOS release build write its source map to a file, as an Android build does by default.
 * Without it, Hermes embeds about 1 MB of debug information in the shipped bytecode.
 */
module.exports = function withIosSourceMap(config) {
  return withXcodeProject(config, (projectConfig) => {
    const sourceMapPath = '"$(DERIVED_FILE_DIR)/main.jsbundle.map"'
    projectConfig.modResults.addBuildProperty('SOURCEMAP_FILE', sourceMapPath, 'Release')
    return projectConfig
  })
}
