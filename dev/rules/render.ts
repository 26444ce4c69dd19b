import { readFileSync } from 'node:fs';

import { CURRENCIES, CURRENCY_CODES } from '@/src/records/currencies';
import { CORRECTION_SUFFIX } from '@/src/records/documents';
import { KINDS, mayRead, mayWrite, PARENT_KINDS, SCHEMAS, type Kind } from '@/src/records/kinds';
import { ranchSettings } from '@/src/records/ranch';
import { id } from '@/src/records/schemas/values';
import { capitalized } from '@/src/records/text';

import { fieldChecks, fieldNames, listOf, quoted, shapeOf, valueCheck } from './checks';

export const RULES_FILE = 'firestore.rules';
const TEMPLATE_FILE = 'dev/rules/template.rules';

function declared(signature: string, conditions: string[]): string {
  return `function ${signature} {\n  return ${conditions.join('\n    && ')};\n}`;
}

function collection(kind: Kind): string {
  const data = 'request.resource.data';
  const reader = mayRead('hand', kind) ? 'isMember()' : "role() == 'owner'";
  const writer = mayWrite('hand', kind)
    ? `crewMayWrite(role(), name, ${data})`
    : `role() == 'owner' && ownerMayWrite(name, ${data})`;
  const fits = `fits${capitalized(kind)}(${data})`;
  const content = PARENT_KINDS.includes(kind)
    ? fits
    : `(${data}.deleted ? contentFields(${data}) == [] : ${fits})`;
  return [
    `match /${kind}/{name} {`,
    `  allow read: if ${reader};`,
    `  allow create, update: if ${writer}`,
    `    && ${content};`,
    '}',
  ].join('\n');
}

function contentCheck(kind: Kind): string {
  const shape = shapeOf(SCHEMAS[kind]);
  return declared(`fits${capitalized(kind)}(d)`, [
    `contentFields(d).hasOnly(${listOf(fieldNames(shape))})`,
    ...fieldChecks('d', shape),
  ]);
}

/** The template's access logic, filled in with what the record schemas say. */
export function renderRules(): string {
  const minorUnits = CURRENCY_CODES.map((code) => `'${code}': ${CURRENCIES[code].digits}`);
  const parts: Record<string, string[]> = {
    notice: [`// Written by \`npm run rules\` from ${TEMPLATE_FILE} and src/records. Edit those.`],
    collections: KINDS.map(collection),
    checks: [
      declared('isId(value)', [valueCheck('value', shapeOf(id))]),
      declared('correctionName(id)', [`id + ${quoted(CORRECTION_SUFFIX)}`]),
      declared('minorUnit(currency)', [`{${minorUnits.join(', ')}}[currency]`]),
      declared('hasSettings(d)', fieldChecks('d', shapeOf(ranchSettings))),
      ...KINDS.map(contentCheck),
    ],
  };
  return readFileSync(TEMPLATE_FILE, 'utf8').replace(
    /^( *)\/\/ \{\{(\w+)\}\}$/gm,
    (_line, indent: string, name: string) => (parts[name] ?? []).join('\n\n').replace(/^(?=.)/gm, indent),
  );
}
