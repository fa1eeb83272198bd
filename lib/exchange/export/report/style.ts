import { LIGHT } from '@/constants/theme';

import { Markup } from './html';

const { text, secondary, quiet, border, sunken, surface, brand, danger, tones } = LIGHT;

/** It has no fixed width, so it suits A4 and Letter. Colour never carries a meaning alone, so it survives a photocopier. */
export const STYLE = new Markup(`
@page { margin: 14mm 16mm; @bottom-right { content: counter(page) " / " counter(pages); font: 8pt sans-serif; color: ${quiet} } }
* { box-sizing: border-box; margin: 0; -webkit-print-color-adjust: exact; print-color-adjust: exact }
body { padding: 0 1px; font: 9.5pt/1.35 -apple-system, Roboto, Helvetica, Arial, sans-serif; color: ${text}; background: ${surface}; overflow-wrap: anywhere }
section + section { break-before: page }

header { display: flex; justify-content: space-between; align-items: flex-end; gap: 6mm; padding-bottom: 3.5mm; border-bottom: 1.5pt solid ${brand} }
h1 { font-size: 24pt; line-height: 1.15; letter-spacing: -0.4pt }
.kind, dt, th { font-size: 7.5pt; font-weight: 600; letter-spacing: 0.4pt; text-transform: uppercase; color: ${quiet} }
.kind { color: ${brand} }
h1 small { font-size: 12pt; font-weight: 400; letter-spacing: 0; color: ${secondary} }
.number { flex: none; max-width: 40%; padding: 2mm 4mm; border: 1.25pt solid ${text}; border-radius: 3mm; font-size: 16pt; font-weight: 700 }

dl { display: flex; flex-wrap: wrap; gap: 2mm 10mm; margin-top: 3.5mm }
dd { font-size: 10.5pt; font-weight: 600 }
.note { margin-top: 3.5mm; white-space: pre-wrap }

.summary { margin-top: 4mm; padding: 3.5mm 5mm 3mm; border-radius: 3mm; background: ${sunken}; break-inside: avoid }
.figures { display: flex; justify-content: space-between; align-items: flex-end; gap: 4mm; margin-bottom: 3mm; color: ${secondary} }
.figures strong { display: block; font-size: 15pt; line-height: 1.2; color: ${text} }
.figures :first-child strong { font-size: 24pt; line-height: 1.05 }
.summary > p { margin-top: 2.5mm; color: ${secondary} }
.bar { display: flex; height: 2.2mm; border-radius: 1.1mm; overflow: hidden; background: ${border} }
.bar span + span { border-left: 1pt solid ${surface} }
.dot { display: inline-block; width: 2mm; height: 2mm; margin-right: 1.2mm; border-radius: 1mm }
.dot.neutral { background: ${border}; border: 0.5pt solid ${quiet} }
.success { background: ${tones.success.solid} }
.warning { background: ${tones.warning.solid} }
.danger { background: ${tones.danger.solid} }

h2 { margin: 5mm 0 1mm; font-size: 12pt; break-after: avoid }
h2 small { margin-left: 1mm; font-size: 9.5pt; font-weight: 400; color: ${quiet} }
.none { color: ${quiet} }
.flagged { margin-top: 4mm; padding: 2.5mm 5mm 1.5mm; border: 1.25pt solid ${danger}; border-radius: 3mm; -webkit-box-decoration-break: clone; box-decoration-break: clone }
.flagged h2 { margin-top: 0; color: ${danger} }

table { width: 100%; border-collapse: collapse; table-layout: fixed; font-variant-numeric: tabular-nums }
th, td { padding: 0.9mm 3mm 0.9mm 0; text-align: start; vertical-align: top }
th { border-bottom: 0.75pt solid ${text} }
td { white-space: pre-wrap }
tr { break-inside: avoid }
tr:has(li:nth-child(30)) { break-inside: auto }
tr + tr td { border-top: 0.5pt solid ${border} }
td p + p { margin-top: 1mm }
td .bar { margin-right: 3mm; margin-top: 1.2mm }
ul { display: grid; grid-template-columns: repeat(3, minmax(0, 1fr)); gap: 0.3mm 2mm; padding: 0; white-space: normal }
li { display: flex; flex-wrap: wrap; align-items: baseline; column-gap: 1.5mm; line-height: 1.25; break-inside: avoid }
li strong { min-width: 5mm }
li span { font-size: 8pt; color: ${secondary}; white-space: pre-line }

footer { margin-top: 3mm; font-size: 8pt; color: ${quiet}; break-before: avoid }`);
