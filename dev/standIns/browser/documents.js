export async function downloadFile({ fileName, mimeType, content }) {
  const href = URL.createObjectURL(new Blob([content], { type: mimeType }));
  Object.assign(document.createElement('a'), { href, download: fileName }).click();
}

/** A page cannot make a PDF, so this downloads the HTML that a phone would convert. */
export function downloadPdfSource({ fileName, html }) {
  return downloadFile({
    fileName: fileName.replace(/(\.pdf)?$/, '.html'),
    mimeType: 'text/html',
    content: html,
  });
}

export async function printHtml({ html }) {
  const frame = Object.assign(document.createElement('iframe'), { hidden: true, srcdoc: html });
  frame.addEventListener('load', () => {
    frame.contentWindow.addEventListener('afterprint', () => frame.remove());
    frame.contentWindow.print();
  });
  document.body.append(frame);
}
