import { isValidElement, matchLeadingAi } from './applicationIdentifiers';

type Element = [ai: string, value: string];

const SEPARATOR = '\u001d';
const GS1_SYMBOLOGY_PREFIX = /^\](C1|d2|Q3|e0)/;
const UNPREFIXED_ELEMENT_STRING = /^(00\d{18}|0[12]\d{14})/;
const DIGITAL_LINK = /^(?:\](?:Q1|d1))?https?:\/\/[^/?#]+([^?#]*)\??([^#]*)/i;
/** A path that ends with a primary key, its value, and further pairs of AI and value. */
const DIGITAL_LINK_PATH =
  /\/((?:0[01]|25[35]|40[12]|41[457]|800[346]|801[0378])\/[^/]+(?:\/\d{2,4}\/[^/]+)*)\/?$/;

function splitElementString(elementString: string): Element[] | null {
  const elements: Element[] = [];
  for (const segment of elementString.split(SEPARATOR)) {
    let remainder = segment;
    while (remainder) {
      const match = matchLeadingAi(remainder);
      if (!match) {
        return null;
      }
      const endIndex = match.ai.length + (match.format.fixedLength ?? remainder.length);
      elements.push([match.ai, remainder.slice(match.ai.length, endIndex)]);
      remainder = remainder.slice(endIndex);
    }
  }
  return elements;
}

function matchElements(text: string, pattern: RegExp): Element[] {
  return [...text.matchAll(pattern)].map(([, ai = '', value = '']) => [ai, value]);
}

function splitDigitalLink(path: string, query: string): Element[] | null {
  const keyPath = DIGITAL_LINK_PATH.exec(path)?.[1];
  if (!keyPath) {
    return null;
  }
  const elements = [
    ...matchElements(keyPath, /(\d+)\/([^/]+)/g),
    ...matchElements(query, /(?:^|&)(\d+)=([^&]*)/g),
  ];
  try {
    return elements.map(([ai, value]) => [ai, decodeURIComponent(value)]);
  } catch {
    return null;
  }
}

function splitScan(scan: string): Element[] | null {
  const digitalLink = DIGITAL_LINK.exec(scan);
  if (digitalLink) {
    const [, path = '', query = ''] = digitalLink;
    return splitDigitalLink(path, query);
  }
  if (/^\(\d{2,4}\)/.test(scan)) {
    // Labels print spaces around the brackets, and people type what they see.
    return matchElements(scan, /\((\d{2,4})\) *([^]*?) *(?=\(\d{2,4}\)|$)/g);
  }
  if (
    GS1_SYMBOLOGY_PREFIX.test(scan) ||
    scan.includes(SEPARATOR) ||
    UNPREFIXED_ELEMENT_STRING.test(scan)
  ) {
    return splitElementString(scan.replace(GS1_SYMBOLOGY_PREFIX, ''));
  }
  return null;
}

/** Returns the values by application identifier, or null unless the whole scan is valid GS1 data. */
export function parseGs1(scan: string): Record<string, string> | null {
  const elements = splitScan(scan.replace(/[\r\n]+$/, ''));
  if (!elements?.length) {
    return null;
  }
  const values = Object.fromEntries(elements);
  const isValid = elements.every(
    ([ai, value]) => isValidElement(ai, value) && values[ai] === value,
  );
  return isValid ? values : null;
}
