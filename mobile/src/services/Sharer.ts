import { File } from 'expo-file-system';
import { printAsync } from 'expo-print';
import { shareAsync } from 'expo-sharing';
import { Share } from 'react-native';
import { ensureUserFileDirectory } from './userFiles';

export interface PdfDocument {
  fileName: string;
  content: Uint8Array<ArrayBuffer>;
}

export interface Sharer {
  shareText(message: string): Promise<void>;
  sharePdf(document: PdfDocument): Promise<void>;
  printPdf(document: PdfDocument): Promise<void>;
}

function writeDocument({ fileName, content }: PdfDocument): string {
  const file = new File(ensureUserFileDirectory(), fileName);
  file.create({ overwrite: true });
  file.write(content);
  return file.uri;
}

export const expoSharer: Sharer = {
  async shareText(message) {
    await Share.share({ message });
  },
  sharePdf: (document) =>
    shareAsync(writeDocument(document), { mimeType: 'application/pdf', UTI: 'com.adobe.pdf' }),
  async printPdf(document) {
    try {
      await printAsync({ uri: writeDocument(document) });
    } catch (error) {
      // iOS rejects when the shopper closes the print dialog without printing.
      if ((error as { code?: string }).code !== 'ERR_PRINT_INCOMPLETE') {
        throw error;
      }
    }
  },
};
