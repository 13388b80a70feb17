import { STARTER_TEMPLATE, countOf, type ConsentTemplate } from '@clinic/core';

export const LEGAL_REVIEW_NOTE =
  'Starter wording. It needs local legal review before you rely on it.';

export const isStarterWording = ({ body }: ConsentTemplate) => body === STARTER_TEMPLATE.body;

export function templateSummary(template: ConsentTemplate): string {
  const { version, validityMonths } = template;
  const facts = `Version ${version} · ${validityMonths ? `Valid for ${countOf(validityMonths, 'month')}` : 'No end date'}`;
  return isStarterWording(template) ? `${facts}\n${LEGAL_REVIEW_NOTE}` : facts;
}
