import { File } from 'expo-file-system';
import { printToFileAsync } from 'expo-print';
import { Platform } from 'react-native';
import { PAPER_MARGIN, onPaper } from '../../rules/sharing/paper';
import { reserveFile } from './exportsFolder.native';

const MARGINS = { top: PAPER_MARGIN, right: PAPER_MARGIN, bottom: PAPER_MARGIN, left: PAPER_MARGIN };

/** iOS takes the margins as an option, and Android from the page. Android would also follow the phone's text size. */
const pageOptions = (html, paper) =>
  Platform.OS === 'ios' ? { html, margins: MARGINS } : { html: onPaper(html, paper), textZoom: 100 };

/** Prints `html` to a file for the share sheet. */
export async function createPdf({ id, name, html, paper }) {
  const { uri } = await printToFileAsync({ width: paper.width, height: paper.height, ...pageOptions(html, paper) });
  const { file, discard } = reserveFile({ id, name });
  await new File(uri).move(file);
  return { url: file.uri, type: 'application/pdf', discard };
}
