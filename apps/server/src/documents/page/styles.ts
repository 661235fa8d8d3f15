import { DARK_PALETTE, LIGHT_PALETTE, type Palette } from '@tiedown/domain';

import type { Html } from './html';

const TONES = ['primary', 'success', 'warning', 'danger', 'info'];

export function toCssVariables(palette: Palette): string {
  return Object.entries(palette)
    .map(([token, colour]) => `--${token}: ${colour};`)
    .join(' ');
}

export const STYLES: Html = {
  markup: `
@font-face { font-family: Inter; src: url(assets/inter.woff2); font-weight: 100 900; font-display: swap; }
:root { color-scheme: light dark; --page: var(--surface); ${toCssVariables(LIGHT_PALETTE)} }
@media (prefers-color-scheme: dark) { :root { --page: var(--background); ${toCssVariables(DARK_PALETTE)} } }

* { box-sizing: border-box; min-width: 0; margin: 0; padding: 0; }
body { background: var(--page); color: var(--textPrimary); font: 1rem/1.4 Inter, system-ui, sans-serif; overflow-wrap: anywhere; }
header { display: flex; align-items: center; justify-content: center; gap: 10px; padding: 12px 16px; border-bottom: 1px solid var(--border); background: var(--card); font-weight: 600; }
main { display: grid; gap: 12px; max-width: 640px; margin: auto; padding: 16px 16px 32px; }
h1 { font-size: 1.75rem; line-height: 1.2; letter-spacing: -0.02em; text-wrap: balance; }
h2 { margin-top: 12px; font-size: 1.0625rem; }
h3, strong { font-size: 1rem; font-weight: 600; }
ol, ul { list-style: none; }
a { color: var(--primary); text-decoration: none; }
a:active { opacity: 0.7; }
svg { flex: none; }

.detail { color: var(--textSecondary); font-size: 0.875rem; }
.detail b { color: var(--textPrimary); }
.centred { justify-items: center; text-align: center; }
.card { display: grid; gap: 12px; padding: 16px; border: 1px solid var(--border); border-radius: 12px; background: var(--card); color: inherit; overflow: hidden; }
.row { display: flex; align-items: center; gap: 12px; }
.row > div { flex: 1; }
.row.title { align-items: flex-start; }
.notice { margin-top: 12vh; padding: 32px 24px; }
.notice .button { margin-top: 20px; }
.notice h1 { font-size: 1.5rem; }
.hero { display: grid; gap: 6px; padding: 20px; border-radius: 12px; background: linear-gradient(120deg, var(--gradientStart), var(--gradientEnd)); color: var(--onGradient); }
.hero dl { margin-top: 10px; padding-top: 14px; border-top: 1px solid color-mix(in srgb, currentColor 30%, transparent); }
.hero p, .hero dt { font-size: 0.875rem; }
.hero dd { font-size: 1.1875rem; font-weight: 600; }
.button { display: grid; place-items: center; width: 100%; min-height: 52px; padding: 8px 16px; border: 1.5px solid; border-radius: 12px; background: var(--card); font-weight: 600; text-align: center; }
.chip { flex: none; padding: 3px 10px; border-radius: 999px; font-size: 0.75rem; font-weight: 600; }
@media (max-width: 359px) { a.card .chip { display: none; } }
.alert { padding: 12px 16px; border-radius: 12px; font-size: 0.875rem; font-weight: 600; }
.icon { width: 48px; height: 48px; padding: 12px; border-radius: 12px; fill: none; stroke: currentColor; stroke-width: 1.8; stroke-linecap: round; stroke-linejoin: round; }
${TONES.map((tone) => `.${tone} { background: var(--${tone}Container); color: var(--${tone}); }`).join('\n')}

.steps li { position: relative; padding: 0 0 20px 32px; }
.steps li:last-child { padding-bottom: 0; }
.steps li::before { content: ''; position: absolute; top: 2px; left: 0; width: 14px; height: 14px; border: 2px solid var(--borderStrong); border-radius: 50%; }
.steps li:not(:last-child)::after { content: ''; position: absolute; top: 24px; bottom: 2px; left: 8px; width: 2px; background: var(--border); }
.steps li.done::before, .steps li.done:not(:last-child)::after { border-color: var(--accent); background: var(--accent); }
.steps li.current::before { width: 8px; height: 8px; border: 5px solid var(--primary); }

.map { width: calc(100% + 32px); margin: -16px -16px 0; background: var(--mapLand); font-size: 11px; text-anchor: middle; }
.map .town { fill: var(--textSecondary); }
.map text { paint-order: stroke; stroke: var(--mapLand); stroke-width: 3; }
.map line { stroke: var(--accent); stroke-width: 3; stroke-dasharray: 1 7; stroke-linecap: round; }
.map .marker { fill: var(--textPrimary); font-size: 12px; font-weight: 700; }
.map .truck { fill: var(--primary); }

.marks { display: grid; gap: 8px; font-size: 0.875rem; }
.photos { display: grid; grid-template-columns: repeat(auto-fill, minmax(max(120px, 30%), 1fr)); gap: 12px 8px; }
.photos a { color: var(--textSecondary); font-size: 0.75rem; }
.photos img { display: block; width: 100%; margin-bottom: 4px; aspect-ratio: 4 / 3; border-radius: 8px; background: var(--neutralContainer); object-fit: cover; }
summary { margin: -12px 0; padding: 13px 0; color: var(--primary); font-weight: 600; cursor: pointer; }
details[open] summary { margin-bottom: 0; }
`,
};
