// @ts-check
const { CodeGenerator, withMainActivity } = require('expo/config-plugins');

const ON_CREATE_SOURCE = `\
    val isFromHistory = (intent.flags and android.content.Intent.FLAG_ACTIVITY_LAUNCHED_FROM_HISTORY) != 0
    if (isFromHistory || savedInstanceState != null) intent.setType(null) else preferSharedLink(intent)`;

const METHODS_SOURCE = `\
  override fun onNewIntent(intent: android.content.Intent) {
    if (intent.type == null) return super.onNewIntent(intent)
    preferSharedLink(intent)
    expo.modules.shareintent.ExpoShareIntentSingleton.intent = intent
  }

  private fun preferSharedLink(intent: android.content.Intent) {
    val text = intent.getStringExtra(android.content.Intent.EXTRA_TEXT) ?: return
    if (intent.action == android.content.Intent.ACTION_SEND && text.contains("://")) intent.setType("text/plain")
  }
`;

const INSERTIONS = [
  {
    tag: 'spoonswap-share-methods',
    newSrc: METHODS_SOURCE,
    anchor: /class MainActivity/,
    offset: 1,
  },
  {
    tag: 'spoonswap-launch-share',
    newSrc: ON_CREATE_SOURCE,
    anchor: /super\.onCreate\(/,
    offset: 0,
  },
];

/**
 * Adjusts three kinds of intent before expo-share-intent reads them:
 * - Android repeats the launch intent when it restores the app, which would import a share again.
 * - A share that restores an ended process arrives before React Native has started, which drops it.
 *   It is stored like a launch share instead; the app requests that on start and on each resume.
 * - The library ignores the text of an image intent, which would lose a link with a preview image.
 * @type {import('expo/config-plugins').ConfigPlugin}
 */
const withAndroidShareIntents = (config) =>
  withMainActivity(config, (activityConfig) => {
    const activity = activityConfig.modResults;
    for (const insertion of INSERTIONS) {
      activity.contents = CodeGenerator.mergeContents({
        ...insertion,
        src: activity.contents,
        comment: '//',
      }).contents;
    }
    return activityConfig;
  });

module.exports = withAndroidShareIntents;
