import { normalizeIdentifier } from './validateIdentifier';

/** The symbology prefix of ISO/IEC 15424 that some scanners send, such as `]A0` or `]d1`. */
const SYMBOLOGY_PREFIX_PATTERN = /^\][A-Z][0-9A-Z]/;

/** A VIN as a whole field. Door labels put the import marker `I` before it. */
const VIN_FIELD_PATTERN = /(?:^|[^A-Z0-9])I?([A-HJ-NPR-Z0-9]{17})(?:$|[^A-Z0-9])/;

/** Returns the barcode's content without the scanner's prefix and suffix. */
export function stripScannerFraming(barcodePayload: string): string {
  return normalizeIdentifier(barcodePayload).replace(SYMBOLOGY_PREFIX_PATTERN, '').trim();
}

/** Returns the VIN in `barcodePayload`, or its whole content when it holds no VIN. */
export function extractIdentifier(barcodePayload: string): string {
  const content = stripScannerFraming(barcodePayload);

  return VIN_FIELD_PATTERN.exec(content)?.[1] ?? content;
}
