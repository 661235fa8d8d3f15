import { LIGHT_PALETTE as palette } from '@tiedown/domain';
import escape from 'lodash/escape.js';

/** A part of an email's body. Every string is plain text, and is escaped for the HTML body. */
export type EmailBlock =
  | { type: 'paragraph'; text: string }
  | { type: 'code'; text: string }
  | { type: 'steps'; steps: string[] }
  | { type: 'details'; rows: { label: string; value: string }[] }
  | { type: 'button'; label: string; url: string };

interface EmailContent {
  heading: string;
  blocks: EmailBlock[];
  /** Says why the recipient receives this email. */
  footer: string;
}

// Mail clients drop style sheets, so the layout uses tables and inline styles.
const TABLE_ATTRIBUTES = 'role="presentation" width="100%" cellpadding="0" cellspacing="0"';
const FONT_FAMILY = "Inter,-apple-system,'Segoe UI',Roboto,Helvetica,Arial,sans-serif";

function toHtml(text: string): string {
  return escape(text).replaceAll('\n', '<br>');
}

function renderTextBlock(block: EmailBlock): string {
  switch (block.type) {
    case 'paragraph':
    case 'code':
      return block.text;
    case 'steps':
      return block.steps.map((step, index) => `${index + 1}. ${step}`).join('\n');
    case 'details':
      return block.rows.map(({ label, value }) => `${label}: ${value}`).join('\n');
    case 'button':
      return `${block.label}: ${block.url}`;
  }
}

function renderHtmlRow({ label, value }: { label: string; value: string }): string {
  const cellStyle = `padding:10px 0;border-top:1px solid ${palette.border};vertical-align:top`;

  return `<tr>
<td style="${cellStyle};padding-right:16px;white-space:nowrap;color:${palette.textSecondary}">${toHtml(label)}</td>
<td align="right" style="${cellStyle};font-weight:600">${toHtml(value)}</td>
</tr>`;
}

function renderHtmlBlock(block: EmailBlock): string {
  switch (block.type) {
    case 'paragraph':
      return `<p style="margin:0 0 16px">${toHtml(block.text)}</p>`;
    case 'code':
      return `<p style="margin:0 0 16px;padding:20px 0;border-radius:12px;background:${palette.primaryContainer};color:${palette.primary};font-size:32px;line-height:40px;font-weight:700;letter-spacing:8px;text-align:center">${toHtml(block.text)}</p>`;
    case 'steps': {
      const items = block.steps.map((step) => `<li style="margin-bottom:8px">${toHtml(step)}</li>`);
      return `<ol style="margin:0 0 16px;padding-left:24px">${items.join('')}</ol>`;
    }
    case 'details':
      return `<table ${TABLE_ATTRIBUTES} style="margin:0 0 16px;border-bottom:1px solid ${palette.border};font-size:14px">${block.rows.map(renderHtmlRow).join('')}</table>`;
    case 'button':
      return `<a href="${escape(block.url)}" style="display:block;margin:0 0 16px;padding:14px 24px;border-radius:12px;background:${palette.primary};color:${palette.onGradient};font-weight:600;text-align:center;text-decoration:none">${toHtml(block.label)}</a>`;
  }
}

function renderHtml({ heading, blocks, footer }: EmailContent): string {
  return `<!doctype html>
<html lang="en">
<head>
<meta charset="utf-8">
<meta name="viewport" content="width=device-width,initial-scale=1">
<title>${escape(heading)}</title>
</head>
<body style="margin:0;background:${palette.surface}">
<table ${TABLE_ATTRIBUTES}><tr><td align="center" style="padding:24px 16px">
<table ${TABLE_ATTRIBUTES} style="max-width:520px;font-family:${FONT_FAMILY};font-size:16px;line-height:24px;color:${palette.textPrimary};word-break:break-word">
<tr><td style="padding:20px 24px;border-radius:12px 12px 0 0;background:${palette.gradientEnd};background-image:linear-gradient(90deg,${palette.gradientStart},${palette.gradientEnd});color:${palette.onGradient};font-size:21px;font-weight:700">Tiedown</td></tr>
<tr><td style="padding:24px 24px 8px;border:1px solid ${palette.border};border-top:0;border-radius:0 0 12px 12px;background:${palette.background}">
<h1 style="margin:0 0 12px;font-size:24px;line-height:32px">${toHtml(heading)}</h1>
${blocks.map(renderHtmlBlock).join('\n')}
</td></tr>
<tr><td style="padding:16px 24px;color:${palette.textSecondary};font-size:12px;line-height:18px">${toHtml(footer)}</td></tr>
</table>
</td></tr></table>
</body>
</html>`;
}

/** Renders the plain-text body and the HTML body of an email from the same content. */
export function renderEmail(content: EmailContent): { text: string; html: string } {
  const textParts = [content.heading, ...content.blocks.map(renderTextBlock), content.footer];

  return { text: textParts.join('\n\n'), html: renderHtml(content) };
}
