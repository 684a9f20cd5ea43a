import { File, Paths } from 'expo-file-system';
import * as Print from 'expo-print';
import * as Sharing from 'expo-sharing';
import { Linking, Share } from 'react-native';

const A4_LANDSCAPE_POINTS = { width: 842, height: 595 };

export const sharing = {
  shareText: (text) => Share.share({ message: text }),
  shareFile,
  sharePdf,
  openUrl: (url) => Linking.openURL(url),
};

/** Opens the share sheet with a file. `encoding` is that of `content`: 'utf8' or 'base64'. */
async function shareFile({ fileName, mimeType, content, encoding = 'utf8' }) {
  const file = new File(Paths.cache, fileName);
  file.create({ overwrite: true });
  file.write(content, { encoding });
  await Sharing.shareAsync(file.uri, { mimeType });
}

/** Prints `html` to an A4 landscape PDF and opens the share sheet with it. */
async function sharePdf({ fileName, html }) {
  // Expo Go on Android denies access to the directory of the printed file.
  const { base64 } = await Print.printToFileAsync({ html, base64: true, ...A4_LANDSCAPE_POINTS });
  await shareFile({ fileName, mimeType: 'application/pdf', content: base64, encoding: 'base64' });
}
