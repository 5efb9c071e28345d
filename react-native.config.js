module.exports = {
  dependencies: {
    '@react-native-firebase/crashlytics': {
      platforms: {
        ios: {
          // The package's own phase runs in every configuration, and fails a
          // debug build that has no GoogleService-Info.plist.
          scriptPhases: [
            {
              name: 'Upload symbols to Crashlytics',
              script:
                '[ "$CONFIGURATION" != Release ] || bash "$SRCROOT/../node_modules/@react-native-firebase/crashlytics/ios_config.sh"',
              execution_position: 'after_compile',
              input_files: [
                '${DWARF_DSYM_FOLDER_PATH}/${DWARF_DSYM_FILE_NAME}/Contents/Resources/DWARF/${TARGET_NAME}',
                '$(BUILT_PRODUCTS_DIR)/$(INFOPLIST_PATH)',
              ],
            },
          ],
        },
      },
    },
  },
};
