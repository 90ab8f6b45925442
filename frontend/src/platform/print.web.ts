const ID = 'printed-page';
const STYLE = `@page{margin:12mm}
@media screen{#${ID}{display:none}}
@media print{
html,body{display:block;height:auto;overflow:visible;background:none;color-scheme:light}
body::before,body>:not(#${ID}){display:none!important}}`;

/** On paper it takes the place of the app's screen. Chrome and Firefox on iOS print the page even when a frame asks. */
export async function printPage(html: string): Promise<void> {
  document.getElementById(ID)?.remove();
  const sheet = Object.assign(document.createElement('div'), { id: ID });
  sheet.append(
    Object.assign(document.createElement('style'), { textContent: STYLE }),
  );
  sheet
    .attachShadow({ mode: 'open' })
    .append(new DOMParser().parseFromString(html, 'text/html').documentElement);
  document.body.append(sheet);
  // On phones, `afterprint` comes before the page has been laid out for paper.
  window.addEventListener('pointerdown', () => sheet.remove(), { once: true });
  window.print();
}
