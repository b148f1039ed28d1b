import withAndroidShareIntents from '../with-android-share-intents';

const MAIN_ACTIVITY = `class MainActivity : ReactActivity() {
  override fun onCreate(savedInstanceState: Bundle?) {
    super.onCreate(null)
  }
}`;

async function applyPlugin(contents: string) {
  const config = withAndroidShareIntents({ name: 'Spoonswap', slug: 'spoonswap' });
  const { modResults } = await config.mods.android.mainActivity({
    ...config,
    modRequest: {},
    modResults: { language: 'kt', contents },
  });
  return modResults.contents;
}

it('stores the share of a new intent until the app requests it', async () => {
  expect(await applyPlugin(MAIN_ACTIVITY)).toMatch(
    /fun onNewIntent[^}]+ExpoShareIntentSingleton\.intent = intent/,
  );
});

it('changes nothing when it is applied again', async () => {
  const contents = await applyPlugin(MAIN_ACTIVITY);

  expect(await applyPlugin(contents)).toBe(contents);
});
