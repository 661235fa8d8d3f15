/** Builds a `Message-ID` header. `id` must be the same for every attempt to send one email. */
export function buildMessageId(id: string, publicUrl: string): string {
  return `<${id}@${new URL(publicUrl).hostname}>`;
}
