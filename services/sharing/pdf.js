import { onPaper } from '../../rules/sharing/paper';

const FRAME_ID = 'printed-report';

/** The frame stays after printing, since a browser may still be reading it. */
export const clearPrinted = () => document.getElementById(FRAME_ID)?.remove();

/** A browser cannot make the file itself. Its print dialog saves the same page as a PDF. */
export async function createPdf({ html, paper }) {
  clearPrinted();
  const frame = Object.assign(document.createElement('iframe'), { id: FRAME_ID, srcdoc: onPaper(html, paper) });
  frame.style = 'position: fixed; width: 0; height: 0; border: 0; visibility: hidden';
  await new Promise((onload) => document.body.append(Object.assign(frame, { onload })));
  return { handOver: () => frame.contentWindow.print(), discard: clearPrinted };
}
