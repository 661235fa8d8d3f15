/** Returns the text of each line of `element`, as the browser has wrapped it. */
export function listTextLines(element: Element): string[] {
  const walker = document.createTreeWalker(element, NodeFilter.SHOW_TEXT);
  const range = document.createRange();
  const lines: { text: string; bottom: number }[] = [];

  while (walker.nextNode()) {
    const node = walker.currentNode as Text;

    for (let offset = 0; offset < node.length; offset += 1) {
      range.setStart(node, offset);
      range.setEnd(node, offset + 1);
      const { top, bottom } = range.getBoundingClientRect();
      const line = lines.at(-1);

      if (line && (top + bottom) / 2 < line.bottom) line.text += range.toString();
      else lines.push({ text: range.toString(), bottom });
    }
  }

  return lines.map(({ text }) => text);
}
