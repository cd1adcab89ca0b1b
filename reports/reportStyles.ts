import { BRAND_COLORS, LIGHT_COLORS as COLORS, LIGHT_TONES } from '@/constants/colors'
import { PAGE_MARGIN_PT } from '@/services/printer'

const TONE_RULES = Object.entries(LIGHT_TONES)
  .map(([name, { color, tint }]) => `.${name} { --tone: ${color}; --tint: ${tint}; }`)
  .join('\n')

/** Only iOS has `-webkit-touch-callout`. Its margins come from the printer's options instead. */
export const REPORT_STYLES = `
@supports not (-webkit-touch-callout: none) {
  @page {
    margin: ${PAGE_MARGIN_PT}pt;
    @bottom-right {
      content: 'Page ' counter(page) ' of ' counter(pages);
      font: 10px system-ui, sans-serif;
      color: ${COLORS.textSecondary};
    }
  }
}
* { box-sizing: border-box; margin: 0; padding: 0; }
body {
  font: 11.5px/1.4 -apple-system, system-ui, Roboto, Helvetica, Arial, sans-serif;
  font-variant-numeric: tabular-nums;
  color: ${COLORS.text};
  overflow-wrap: break-word;
  -webkit-text-size-adjust: none;
  -webkit-print-color-adjust: exact;
  print-color-adjust: exact;
}
${TONE_RULES}
h1 { font-size: 26px; line-height: 1.2; letter-spacing: -0.4px; margin: 10px 0 4px; }
h2 { font-size: 15px; }
section { margin-top: 18px; break-inside: avoid; page-break-inside: avoid; }
.muted { color: ${COLORS.textSecondary}; font-weight: 400; }
.toned { color: var(--tone); font-weight: 600; }
.spread { display: flex; justify-content: space-between; align-items: baseline; gap: 16px; }
.figure { font-size: 21px; font-weight: 700; letter-spacing: -0.4px; }
.badge {
  padding: 1px 6px; border-radius: 8px; font-size: 10px; font-weight: 600; white-space: nowrap;
  color: var(--tone); background: var(--tint);
}

header {
  padding: 20px 24px; border-radius: 16px; color: ${COLORS.onBrand};
  background: linear-gradient(120deg, ${BRAND_COLORS.gradient.join(', ')});
}
header p { font-size: 12.5px; color: ${COLORS.onBrandSecondary}; }
.brand { font-size: 11px; font-weight: 600; letter-spacing: 0.8px; text-transform: uppercase; }
.brand svg { margin-right: 6px; vertical-align: -2px; }
.period { font-weight: 600; color: ${COLORS.highlight}; }
.tiles { display: flex; gap: 10px; margin-top: 10px; }
.tile { flex: 1 1 auto; padding: 10px 14px; border-radius: 12px; background: ${COLORS.background}; }

.card { padding: 14px 18px; border: 1px solid ${COLORS.border}; border-radius: 14px; }
.chart { display: block; width: 100%; margin-top: 4px; }
.bar { height: 6px; border-radius: 3px; overflow: hidden; background: ${COLORS.surfaceMuted}; }
.bar div { height: 100%; background: var(--tone); }
.warning .bar div { background: ${COLORS.warningFill}; }

table { width: 100%; margin-top: 6px; border-collapse: collapse; }
tr { break-inside: avoid; page-break-inside: avoid; }
th, td { padding: 5px 8px; text-align: left; vertical-align: top; }
th { font-size: 10px; font-weight: 600; color: ${COLORS.textSecondary}; background: ${COLORS.surfaceMuted}; }
td { border-top: 1px solid ${COLORS.border}; }
tbody:first-of-type tr:first-child td { border-top: 0; }
tfoot td { font-weight: 700; border-top-color: ${COLORS.borderStrong}; }
.number { text-align: right; }
.bar-cell { width: 18%; padding-top: 10px; }
.bar-cell.wide { width: 36%; }
.entries { table-layout: fixed; }
.entries .details td { padding-top: 0; border-top: 0; }
.entries .application td { padding-bottom: 0; }
.month { margin-top: 14px; }
.month h3 { font-size: 12.5px; }
`
