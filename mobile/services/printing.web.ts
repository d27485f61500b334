// In a browser expo-print ignores `html` and prints the screen, so the page is printed from a frame.
export async function printHtml(html: string): Promise<void> {
  document.querySelector('iframe[data-printout]')?.remove();
  const frame = Object.assign(document.createElement('iframe'), { srcdoc: html, hidden: true });
  frame.dataset.printout = '';
  frame.sandbox.add('allow-same-origin', 'allow-modals');
  await new Promise((resolve) => {
    frame.onload = resolve;
    document.body.append(frame);
  });
  frame.contentWindow?.print();
}
