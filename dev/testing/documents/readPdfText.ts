import { extractText } from 'unpdf';

/** Returns the text of all pages, with each run of white space as one space. */
export async function readPdfText(content: Uint8Array): Promise<string> {
  const { text } = await extractText(new Uint8Array(content), { mergePages: true });

  return text.replace(/\s+/g, ' ');
}
