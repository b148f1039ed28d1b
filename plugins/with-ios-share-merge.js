// @ts-check
const { readFileSync, writeFileSync } = require('node:fs');
const path = require('node:path');
const { withFinalizedMod } = require('expo/config-plugins');

const CONTROLLER_PATH = 'AddtoSpoonswap/ShareViewController.swift';

const ITEM_EXPRESSION = 'extensionContext.inputItems.first as? NSExtensionItem';

const MERGE_SOURCE = `
@MainActor
private func mergeLinkAttachments(_ item: NSExtensionItem?) async -> NSExtensionItem? {
  guard let attachments = item?.attachments, attachments.count > 1 else { return item }
  let mergedItem = NSExtensionItem()
  if let pageData = attachments.first(where: { $0.hasItemConformingToTypeIdentifier("com.apple.property-list") }) {
    mergedItem.attachments = [pageData]
    return mergedItem
  }
  var texts: [String] = []
  for attachment in attachments where !attachment.hasItemConformingToTypeIdentifier("public.file-url") {
    if attachment.hasItemConformingToTypeIdentifier("public.url") {
      if let url = try? await attachment.loadItem(forTypeIdentifier: "public.url") as? URL {
        texts.append(url.absoluteString)
      }
    } else if attachment.hasItemConformingToTypeIdentifier("public.text") {
      if let text = try? await attachment.loadItem(forTypeIdentifier: "public.text") as? String {
        texts.append(text)
      }
    }
  }
  let mergedText = texts.joined(separator: "\\n")
  guard mergedText.contains("://") else { return item }
  mergedItem.attachments = [NSItemProvider(item: mergedText as NSString, typeIdentifier: "public.text")]
  return mergedItem
}
`;

/**
 * expo-share-intent's extension passes on only the kind of a share's last attachment, which would
 * lose a link that a title or a preview image follows. This reduces such a share to one attachment:
 * Safari's page data when present, otherwise the links and texts as one text for `routeShare`.
 * @type {import('expo/config-plugins').ConfigPlugin}
 */
const withIosShareMerge = (config) =>
  withFinalizedMod(config, [
    'ios',
    (modConfig) => {
      const filePath = path.join(modConfig.modRequest.platformProjectRoot, CONTROLLER_PATH);
      const source = readFileSync(filePath, 'utf8');
      if (source.includes(MERGE_SOURCE)) return modConfig;
      if (!source.includes(ITEM_EXPRESSION)) {
        throw new Error(`${CONTROLLER_PATH} does not contain "${ITEM_EXPRESSION}"`);
      }
      const mergeCall = `await mergeLinkAttachments(${ITEM_EXPRESSION})`;
      writeFileSync(filePath, source.replace(ITEM_EXPRESSION, mergeCall) + MERGE_SOURCE);
      return modConfig;
    },
  ]);

module.exports = withIosShareMerge;
