import { showToast } from '../../src/services/toast';

const PRESENTERS = {
  text: ({ text }) => downloadFile('message.txt', 'text/plain', text),
  file: ({ fileName, mimeType, content }) => downloadFile(fileName, mimeType, content),
  pdf: ({ fileName, html }) => downloadFile(`${fileName}.html`, 'text/html', html),
  url: ({ url }) => showToast({ type: 'info', message: `A phone would open ${url}` }),
};

/** A browser has no share sheet, so shared content becomes a download. */
export function presentSharedItem(item) {
  PRESENTERS[item.kind](item);
}

function downloadFile(fileName, mimeType, content) {
  const link = document.createElement('a');
  link.href = URL.createObjectURL(new Blob([content], { type: mimeType }));
  link.download = fileName;
  link.click();
  URL.revokeObjectURL(link.href);
}
