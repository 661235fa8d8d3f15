import range from 'lodash/range.js';

function drawBackdrop(color: string): string {
  return `<rect x="-800" y="-900" width="2400" height="2400" fill="${color}"/>`;
}

function drawGauge(x: number, step: number): string {
  const ticks = range(9).map((index) => {
    const angle = index * 30 - 120;

    return `<g transform="rotate(${angle})"><path d="M0-124v14" stroke="#FFF" stroke-width="4"/>
      <text transform="translate(0 -88) rotate(${-angle})" y="6" font-size="18" fill="#FFF">${index * step}</text></g>`;
  });

  return `<g transform="translate(${x} 300)">
    <circle r="134" fill="#08090B" stroke="#9AA1A7" stroke-width="6"/>${ticks.join('')}
    <path d="M0 0-68 39" stroke="#F0402E" stroke-width="6"/><circle r="18" fill="#2E3338"/>
  </g>`;
}

function drawReceiptLine([label, amount]: [string, string], index: number): string {
  const y = 220 + index * 40;

  return `<text x="270" y="${y}" text-anchor="start">${label}</text>
    <text x="530" y="${y}" text-anchor="end">${amount}</text>`;
}

const RECEIPT_LINES: [string, string][] = [
  ['PUMP', '14'],
  ['DIESEL GAL', '52.310'],
  ['PRICE/GAL', '3.899'],
  ['TOTAL', '$203.96'],
  ['FLEET CARD', '**** 4417'],
];

function drawBarcode(x: number, y: number, width: number): string {
  return `<path d="M${x} ${y}h${width}" stroke="#111" stroke-width="56" stroke-dasharray="2 3 6 2 2 6 2 2 6 3 6 2 2 2"/>`;
}

export const CLOSE_UPS = {
  meter: () => `${drawBackdrop('#26292D')}
    <rect x="10" y="130" width="780" height="340" rx="160" fill="#111316" stroke="#3A3F45" stroke-width="10"/>
    ${drawGauge(180, 1)}${drawGauge(620, 20)}
    <rect x="330" y="240" width="140" height="120" rx="8" fill="#12303F"/>
    <g fill="#CFEFFF"><text x="400" y="280" font-size="16">ODO mi</text>
    <text x="400" y="324" font-size="32" font-weight="700">84212</text></g>`,

  receipt: () => `${drawBackdrop('#4A423B')}
    <g transform="rotate(-3 400 300)" font-family="monospace" font-size="20" fill="#33363A">
      <rect x="248" y="50" width="320" height="520" opacity=".7" filter="url(#shadow)"/>
      <rect x="240" y="40" width="320" height="520" fill="#F6F4EC"/>
      <text x="400" y="104" font-size="26" font-weight="700">I-20 TRAVEL PLAZA</text>
      <text x="400" y="138">THANK YOU</text>
      <path d="M270 172h260M270 416h260" stroke="#33363A" stroke-dasharray="6 4"/>
      ${RECEIPT_LINES.map(drawReceiptLine).join('')}${drawBarcode(290, 484, 220)}
    </g>`,

  doorLabel: (paint: string) => `${drawBackdrop(paint)}
    <rect x="-800" y="-900" width="2400" height="2400" fill="url(#gloss)"/>
    <rect x="130" y="198" width="540" height="204" rx="10" fill="#F1F1EC"/>
    <g font-size="17" fill="#222"><text x="400" y="230" font-weight="700">GVWR 4125 LB   GAWR F 2230 LB   R 1940 LB</text>
    <text x="400" y="254" font-size="13">THIS VEHICLE CONFORMS TO ALL APPLICABLE SAFETY STANDARDS</text>
    <text x="400" y="380" font-size="26" font-family="monospace">1HGCM82633A004352</text></g>
    ${drawBarcode(170, 310, 460)}`,
};
