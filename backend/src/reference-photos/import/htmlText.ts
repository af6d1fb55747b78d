import { defaultTreeAdapter, type DefaultTreeAdapterTypes, parseFragment } from 'parse5';

const NON_TEXT_TAGS = new Set(['script', 'style']);
const BLOCK_TAGS = new Set(['br', 'dd', 'div', 'dt', 'li', 'p', 'td', 'th']);

/** Commons templates repeat their text in hidden elements for machine readers. */
function isHidden({ tagName, attrs }: DefaultTreeAdapterTypes.Element): boolean {
  return (
    NON_TEXT_TAGS.has(tagName) ||
    attrs.some(({ name, value }) => name === 'style' && /display:\s*none/.test(value))
  );
}

function collectText(node: DefaultTreeAdapterTypes.ChildNode): string {
  if (defaultTreeAdapter.isTextNode(node)) return node.value;
  if (!defaultTreeAdapter.isElementNode(node) || isHidden(node)) return '';
  const text = node.childNodes.map(collectText).join('');
  return BLOCK_TAGS.has(node.tagName) ? ` ${text} ` : text;
}

/** Returns the visible text of `html` on one line. */
export function convertHtmlToText(html: string): string {
  return parseFragment(html).childNodes.map(collectText).join('').replace(/\s+/g, ' ').trim();
}
