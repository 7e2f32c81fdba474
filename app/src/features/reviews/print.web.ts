/** Prints from a hidden frame, since the browser would otherwise print the app. */
export async function printHtml(html: string) {
  document.getElementById('print-frame')?.remove();
  const frame = Object.assign(document.createElement('iframe'), {
    id: 'print-frame',
    srcdoc: html,
  });
  frame.style.cssText = 'position:fixed;width:0;height:0;border:0;visibility:hidden';
  frame.onload = () => frame.contentWindow?.print();
  document.body.append(frame);
}

/** Most desktop browsers have no share sheet. Closing one rejects. */
export const shareText =
  'share' in navigator ? (text: string) => navigator.share({ text }).catch(() => {}) : undefined;
