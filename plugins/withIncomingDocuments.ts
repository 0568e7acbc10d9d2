import {
  CodeGenerator,
  withInfoPlist,
  withMainActivity,
  withPlugins,
  type ConfigPlugin,
} from 'expo/config-plugins';
import documentTypes from '../src/services/device/documentTypes.json';

const MIME_TYPES = documentTypes.flatMap((type) => type.mimeTypes);

/** Mail apps often give an attachment a generic type. `text/plain` is also the type of a shared link. */
const SHARED_MIME_TYPES = [...MIME_TYPES, 'application/octet-stream', 'text/plain'];

/** Above the batch limit, so that the app can explain the limit instead of missing from the share sheet. */
const MAX_SHARED_ITEM_COUNT = 200;

/** "Share" on both platforms. */
const withShareTargets: ConfigPlugin = (config) =>
  withPlugins(config, [
    [
      'expo-sharing',
      {
        ios: {
          enabled: true,
          appGroupId: `group.${config.ios?.bundleIdentifier}`,
          activationRule: {
            supportsText: true,
            supportsWebUrlWithMaxCount: 1,
            supportsFileWithMaxCount: MAX_SHARED_ITEM_COUNT,
            supportsImageWithMaxCount: MAX_SHARED_ITEM_COUNT,
          },
        },
        android: {
          enabled: true,
          singleShareMimeTypes: SHARED_MIME_TYPES,
          multipleShareMimeTypes: SHARED_MIME_TYPES,
        },
      },
    ],
  ]);

/** "Open in" on iOS. The app gets a copy, so it needs no access to the original. */
const withIosDocumentTypes: ConfigPlugin = (config) =>
  withInfoPlist(config, (modConfig) => {
    modConfig.modResults.LSSupportsOpeningDocumentsInPlace = false;
    modConfig.modResults.CFBundleDocumentTypes = documentTypes.map(({ extension, typeIdentifier }) => ({
      CFBundleTypeName: extension.toUpperCase(),
      CFBundleTypeRole: 'Viewer',
      LSHandlerRank: 'Alternate',
      LSItemContentTypes: [typeIdentifier],
    }));
    // The picker looks types up by MIME type. A declaration applies only where the system has none.
    modConfig.modResults.UTImportedTypeDeclarations = documentTypes.map((type) => ({
      UTTypeIdentifier: type.typeIdentifier,
      UTTypeConformsTo: ['public.data', 'public.content'],
      UTTypeTagSpecification: {
        'public.filename-extension': [type.extension],
        'public.mime-type': type.mimeTypes,
      },
    }));
    return modConfig;
  });

/** "Open with" on Android. It is not `BROWSABLE`, so a web page cannot start it. */
const withAndroidViewIntent: ConfigPlugin = (config) => {
  const data = MIME_TYPES.map((mimeType) => ({ scheme: 'content', mimeType }));
  const intentFilters = [{ action: 'VIEW', category: ['DEFAULT'], data }];
  return { ...config, android: { ...config.android, intentFilters } };
};

/** Android restores an activity with the intent that first started it, which would repeat an old share. */
const ON_CREATE_STATEMENTS = `\
    val isFromHistory = (intent.flags and android.content.Intent.FLAG_ACTIVITY_LAUNCHED_FROM_HISTORY) != 0
    if (savedInstanceState != null || isFromHistory) intent = android.content.Intent.makeMainActivity(componentName)
    normalizeShareType(intent)`;

/**
 * expo-sharing reads only `EXTRA_TEXT` when the type is `text/plain`, and only `EXTRA_STREAM` otherwise. It would
 * drop a CSV file shared as `text/plain`, so the type is set from the extra that is present.
 */
const ACTIVITY_METHODS = `\
  override fun onNewIntent(intent: android.content.Intent) {
    normalizeShareType(intent)
    super.onNewIntent(intent)
  }

  private fun normalizeShareType(intent: android.content.Intent) {
    if (intent.action != android.content.Intent.ACTION_SEND) return
    val hasFile = intent.hasExtra(android.content.Intent.EXTRA_STREAM)
    intent.setType(if (hasFile) "application/octet-stream" else "text/plain")
  }`;

function insertKotlin(src: string, tag: string, anchor: RegExp, newSrc: string): string {
  return CodeGenerator.mergeContents({ tag, src, newSrc, anchor, offset: 1, comment: '//' }).contents;
}

/** Changes each intent in `MainActivity`, which receives it before any module does. */
const withIntentNormalization: ConfigPlugin = (config) =>
  withMainActivity(config, (modConfig) => {
    const activity = modConfig.modResults;
    activity.contents = insertKotlin(
      activity.contents,
      'plainleaf-launch-intent',
      /override fun onCreate\(/,
      ON_CREATE_STATEMENTS,
    );
    activity.contents = insertKotlin(
      activity.contents,
      'plainleaf-new-intent',
      /class MainActivity\b/,
      ACTIVITY_METHODS,
    );
    return modConfig;
  });

/** Lets other apps hand over links and every type of file that the app reads. */
const withIncomingDocuments: ConfigPlugin = (config) =>
  withPlugins(config, [
    withShareTargets,
    withIosDocumentTypes,
    withAndroidViewIntent,
    withIntentNormalization,
  ]);

export default withIncomingDocuments;
