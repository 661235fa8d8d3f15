import sharp from 'sharp';

interface TestImageOptions {
  format?: 'jpeg' | 'png' | 'webp';
  width?: number;
  height?: number;
  colour?: string;
}

export function createTestImage(options: TestImageOptions = {}): Promise<Buffer> {
  const { format = 'jpeg', width = 64, height = 48, colour = 'teal' } = options;

  return sharp({ create: { width, height, channels: 3, background: colour } })
    .toFormat(format)
    .toBuffer();
}
