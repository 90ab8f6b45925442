let frame: HTMLIFrameElement | undefined;

/** From a frame of its own, since the browser would otherwise print the app's screen. */
export async function printPage(html: string): Promise<void> {
  frame?.remove();
  const page = (frame = document.createElement('iframe'));
  page.title = 'Page to print';
  page.inert = true;
  page.style.cssText = 'position:fixed;width:0;height:0;border:0';
  page.onload = () => page.contentWindow?.print();
  page.srcdoc = html;
  document.body.append(page);
}
