import {
  CONSENT_STATUS_LABELS,
  PNG_DATA_URL,
  wordingSections,
  type HistoryEntry,
  type WordingSection,
} from '@clinic/core';
import { escape } from 'html-escaper';
import { fromUint8Array } from 'js-base64';

import { Problem } from '../errors';
import type { Workspace } from '../workspace';
import type { Fact } from './consentFacts';

const STYLE = `
  @page { margin: 18mm; }
  body { margin: 0; font: 10pt/1.4 system-ui, sans-serif; color: black; overflow-wrap: anywhere; }
  h1 { margin: 2pt 0 10pt; font-size: 17pt; line-height: 1.2; }
  h2 { margin: 0; font-size: 10pt; break-after: avoid; }
  p { margin: 0 0 2pt; white-space: pre-wrap; }
  section { margin-bottom: 8pt; }
  /* The choices and the age statement stay on the signature's page. */
  section:nth-last-of-type(-n + 2) { break-inside: avoid; break-after: avoid; }
  table { width: 100%; margin-bottom: 12pt; border-collapse: collapse; }
  th, td { padding: 2pt 0; border-bottom: 0.5pt solid silver; text-align: left; vertical-align: top; }
  th { width: 28%; font-weight: normal; color: dimgrey; }
  td { white-space: pre-wrap; unicode-bidi: plaintext; }
  figure { width: 80mm; margin: 0; break-inside: avoid; }
  img { display: block; max-width: 100%; max-height: 30mm; }
  figcaption { padding-top: 3pt; border-top: 0.5pt solid black; }`;

/** The only way that anyone's text enters the page. */
const textIn = (tag: string, text: string) => `<${tag} dir="auto">${escape(text)}</${tag}>`;

const factRow = ({ label, value }: Fact) => `<tr>${textIn('th', label)}${textIn('td', value)}</tr>`;

function section({ heading, lines }: WordingSection) {
  const paragraphs = lines.map((line) => textIn('p', line)).join('');
  return `<section>${heading ? textIn('h2', heading) : ''}${paragraphs}</section>`;
}

function explainMissingSignature(error: unknown): never {
  if (!(error instanceof Problem)) throw error;
  throw new Problem(error.code, `The copy needs the signature. ${error.message}`);
}

/** The signed form as a page of HTML that loads nothing. Its one picture is the signature. */
export async function patientCopy(
  { media }: Workspace,
  { consent, status }: HistoryEntry,
  facts: Fact[],
): Promise<string> {
  const signature = await media.bytes(consent.signatureKey).catch(explainMissingSignature);
  const rows = [{ label: 'Status', value: CONSENT_STATUS_LABELS[status] }, ...facts];
  // The title becomes the PDF's file name, so it names nobody.
  return `<!doctype html>
<html lang="en">
<head>
  <meta charset="utf-8">
  <meta name="viewport" content="width=device-width, initial-scale=1">
  <meta http-equiv="Content-Security-Policy" content="default-src 'none'; img-src data:; style-src 'unsafe-inline'">
  <title>Consent form</title>
  <style>${STYLE}</style>
</head>
<body>
  ${textIn('p', consent.clinicNameSnapshot)}
  ${textIn('h1', consent.titleSnapshot)}
  <table>${rows.map(factRow).join('')}</table>
  ${wordingSections(consent.bodySnapshot).map(section).join('')}
  <figure>
    <img alt="Signature" src="${PNG_DATA_URL}${fromUint8Array(signature)}">
    ${textIn('figcaption', consent.signedName)}
  </figure>
</body>
</html>`;
}
