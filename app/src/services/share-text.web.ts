import type * as onPhones from './share-text';

// Over plain HTTP there is no `navigator.clipboard`, and expo-clipboard's fallback loses its selection to an open sheet.
export const copyText: typeof onPhones.copyText = async (text) => {
  if (window.isSecureContext)
    return navigator.clipboard.writeText(text).then(
      () => true,
      () => false,
    );
  function fill(event: ClipboardEvent): void {
    event.clipboardData?.setData('text/plain', text);
    event.preventDefault();
  }
  document.addEventListener('copy', fill);
  const isCopied = document.execCommand('copy');
  document.removeEventListener('copy', fill);
  return isCopied;
};

// Many desktop browsers have no share sheet, and the others reject when it is cancelled.
export const shareText: typeof onPhones.shareText =
  'share' in navigator ? (text) => void navigator.share({ text }).catch(() => undefined) : undefined;
