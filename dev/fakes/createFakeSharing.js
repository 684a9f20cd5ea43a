/** A `sharing` service that records each call in `sharedItems`. */
export function createFakeSharing(onShare = () => {}) {
  const sharedItems = [];

  async function recordItem(item) {
    sharedItems.push(item);
    onShare(item);
  }

  return {
    sharedItems,
    shareText: (text) => recordItem({ kind: 'text', text }),
    shareFile: (file) => recordItem({ kind: 'file', ...file }),
    sharePdf: (pdf) => recordItem({ kind: 'pdf', ...pdf }),
    openUrl: (url) => recordItem({ kind: 'url', url }),
  };
}
