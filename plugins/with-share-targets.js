// @ts-check
const { readFileSync } = require('node:fs');
const { withPlugins } = require('expo/config-plugins');

const SHARE_TARGETS = {
  // The extension's target is named after this, so it cannot be the app's own name.
  iosShareExtensionName: 'Add to Spoonswap',
  iosActivationRules: {
    NSExtensionActivationSupportsWebURLWithMaxCount: 1,
    NSExtensionActivationSupportsWebPageWithMaxCount: 1,
    NSExtensionActivationSupportsText: true,
    NSExtensionActivationSupportsImageWithMaxCount: 10,
  },
  preprocessorInjectJS: readFileSync(require.resolve('./safari-page-data.js'), 'utf8'),
  androidIntentFilters: ['text/plain', 'image/*'],
  androidMultiIntentFilters: ['image/*'],
};

/**
 * Configures expo-share-intent here, because app.json cannot read a script from a file.
 * @type {import('expo/config-plugins').ConfigPlugin}
 */
const withShareTargets = (config) => withPlugins(config, [['expo-share-intent', SHARE_TARGETS]]);

module.exports = withShareTargets;
