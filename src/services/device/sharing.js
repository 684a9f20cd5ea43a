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

/** Opens the share sheet with a file whose `content` is a string or bytes. */
async function shareFile({ fileName, mimeType, content }) {
  const file = new File(Paths.cache, fileName);
  file.create({ overwrite: true });
  file.write(content);
  await Sharing.shareAsync(file.uri, { mimeType });
}

/** Prints `html` to an A4 landscape PDF and opens the share sheet with it. */
async function sharePdf({ fileName, html }) {
  const { uri } = await Print.printToFileAsync({ html, ...A4_LANDSCAPE_POINTS });
  const printedFile = new File(uri);
  const content = await printedFile.bytes();
  printedFile.delete();
  await shareFile({ fileName, mimeType: 'application/pdf', content });
}
