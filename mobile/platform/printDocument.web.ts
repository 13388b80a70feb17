let openFrame: HTMLIFrameElement | undefined;

/** Browsers disagree on when printing ends, so the page stays until its screen lets it go. */
export function closePrintView(): void {
  openFrame?.remove();
  openFrame = undefined;
}

/** Opens the browser's print view on an unseen frame that runs no script. */
export async function printDocument(html: string): Promise<void> {
  closePrintView();
  const frame = document.createElement('iframe');
  openFrame = frame;
  frame.sandbox.add('allow-same-origin', 'allow-modals');
  frame.style.cssText = 'position: fixed; width: 0; height: 0; border: 0; visibility: hidden';
  frame.srcdoc = html;
  await new Promise((resolve) => {
    frame.onload = resolve;
    document.body.append(frame);
  });
  frame.contentWindow?.print();
}
