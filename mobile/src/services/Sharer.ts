import { Directory, File, Paths } from 'expo-file-system';
import { printAsync } from 'expo-print';
import { shareAsync } from 'expo-sharing';
import { Share } from 'react-native';

export interface PdfDocument {
  fileName: string;
  content: Uint8Array<ArrayBuffer>;
}

export interface Sharer {
  shareText(message: string): Promise<void>;
  sharePdf(document: PdfDocument): Promise<void>;
  printPdf(document: PdfDocument): Promise<void>;
  /** Deletes the PDFs that were written for sharing. */
  deleteFiles(): void;
}

function getDocumentDirectory(): Directory {
  return new Directory(Paths.cache, 'documents');
}

function writeDocument({ fileName, content }: PdfDocument): string {
  const file = new File(getDocumentDirectory(), fileName);
  file.create({ intermediates: true, overwrite: true });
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
  deleteFiles() {
    const directory = getDocumentDirectory();
    if (directory.exists) {
      directory.delete();
    }
  },
};
