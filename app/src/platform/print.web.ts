const frame = Object.assign(document.createElement('iframe'), { hidden: true });

/** In a browser expo-print can print only the app's own page. */
export async function printPage(html: string): Promise<void> {
  const loaded = new Promise((resolve) => frame.addEventListener('load', resolve, { once: true }));
  frame.srcdoc = html;
  document.body.append(frame);
  await loaded;
  frame.contentWindow?.print();
}
